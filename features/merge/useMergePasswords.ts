import { useState } from 'react';

import { BLANK_ENTRY, judgePassword, type PasswordEntry } from '@/features/importing';
import type { PdfDocument } from '@/services';

export interface MergePasswords {
  /** The locked files whose password has not been accepted yet, each once. */
  waiting: PdfDocument[];
  entryOf: (document: PdfDocument) => PasswordEntry;
  change: (document: PdfDocument, entry: PasswordEntry) => void;
  /** Whether the user chose to apply this file's password to the other locked files. */
  isShared: (document: PdfDocument) => boolean;
  setShared: (document: PdfDocument, shared: boolean) => void;
  /** Checks what was typed for these files. Resolves to the passwords accepted so far, by Document. */
  check: (documents: PdfDocument[]) => Promise<Map<string, string>>;
}

const NOT_SHARED: PasswordEntry = {
  typed: '',
  status: 'refused',
  refusal: 'That password does not open this file. Enter its own.',
};

export function useMergePasswords(documents: readonly PdfDocument[]): MergePasswords {
  const [entries, setEntries] = useState<Record<string, PasswordEntry>>({});
  const [sharing, setSharing] = useState<Record<string, boolean>>({});

  const entryOf = (document: PdfDocument): PasswordEntry => entries[document.id] ?? BLANK_ENTRY;
  const change = (document: PdfDocument, entry: PasswordEntry): void =>
    setEntries((all) => ({ ...all, [document.id]: entry }));
  const isShared = (document: PdfDocument): boolean => sharing[document.id] ?? false;
  const waiting = [...new Set(documents)].filter(
    (document) => document.needsPassword && entryOf(document).status !== 'accepted',
  );

  async function check(chosen: PdfDocument[]): Promise<Map<string, string>> {
    const accepted = new Map(
      Object.entries(entries).flatMap(([id, { status, typed }]) =>
        status === 'accepted' ? [[id, typed] as const] : [],
      ),
    );

    async function tryOn(document: PdfDocument, password: string, onRefusal?: PasswordEntry): Promise<boolean> {
      change(document, { typed: entryOf(document).typed, status: 'checking' });
      const verdict = await judgePassword(document, password);
      if (verdict.status === 'accepted') {
        accepted.set(document.id, password);
        change(document, verdict);
        return true;
      }
      // What was typed during the check is newer than its refusal.
      setEntries((all) =>
        all[document.id].status === 'checking' ? { ...all, [document.id]: onRefusal ?? verdict } : all,
      );
      return false;
    }

    for (const document of chosen) {
      const { typed } = entryOf(document);
      if (accepted.has(document.id) || !(await tryOn(document, typed)) || !isShared(document)) continue;
      for (const other of waiting.filter(({ id }) => !accepted.has(id))) {
        await tryOn(other, typed, entryOf(other).typed === '' ? NOT_SHARED : entryOf(other));
      }
    }
    return accepted;
  }

  return {
    waiting,
    entryOf,
    change,
    isShared,
    setShared: (document, shared) => setSharing((all) => ({ ...all, [document.id]: shared })),
    check,
  };
}
