import type { IncomingFile } from '@/platform/contracts';
import { attempt, throwIfCancelled } from '@/platform/errors';
import { fileStorage } from '@/platform/fileStorage';
import { newScratchPath } from '@/platform/paths';
import { pdfEngine } from '@/platform/pdfEngine';

import { addDocuments } from '../library/changes';
import type { PdfDocument } from '../library/document';
import { possibleRepeats } from '../library/query';
import { allDocuments } from '../library/store';
import { cleanName } from '../names';
import { requireSpaceFor } from '../space';

export type ImportStep =
  /** The fraction is null when the provider gives no size. */
  { kind: 'copying'; fraction: number | null } | { kind: 'checking' };

interface ImportOptions {
  signal: AbortSignal;
  allowRepeat: boolean;
  onStep(step: ImportStep): void;
}

/** The one import path: space, copy, check, name, record. Rejects with a PdfError and then leaves nothing behind. */
export async function importOne(
  file: IncomingFile,
  { signal, allowRepeat, onStep }: ImportOptions,
): Promise<{ document: PdfDocument; isRepeat: boolean }> {
  const scratchPath = newScratchPath();
  const onBytes = (copied: number) =>
    onStep({ kind: 'copying', fraction: file.size ? Math.min(1, copied / file.size) : null });
  try {
    onBytes(0);
    await requireSpaceFor(file.size ?? 0);
    const copy = await file.copyTo(scratchPath, { signal, onBytes });
    const name = cleanName(copy.name);

    onStep({ kind: 'checking' });
    const existing = allowRepeat ? undefined : await findRepeat(name, copy.size, scratchPath, signal);
    if (existing) {
      await attempt(fileStorage.remove(scratchPath));
      return { document: existing, isRepeat: true };
    }
    const facts = await pdfEngine.inspect({ path: scratchPath }, { signal });
    const [document] = await addDocuments(
      [{ ...facts, scratchPath, name, sizeBytes: copy.size, origin: 'imported', sourceJobId: null }],
      signal,
    );
    return { document, isRepeat: false };
  } catch (error) {
    await attempt(fileStorage.remove(scratchPath));
    throw error;
  }
}

async function findRepeat(name: string, size: number, path: string, signal: AbortSignal) {
  for (const candidate of possibleRepeats(allDocuments(), name, size)) {
    // A stored file that cannot be read is no reason to refuse a good one.
    const isSame = await fileStorage.haveSameBytes(path, candidate.uri, signal).catch(() => false);
    throwIfCancelled(signal);
    if (isSame) return candidate;
  }
  return undefined;
}
