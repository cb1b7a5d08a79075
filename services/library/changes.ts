import { attempt, throwIfCancelled } from '@/platform/errors';
import { fileStorage } from '@/platform/fileStorage';
import { instances } from '@/platform/instances';
import { newId, shareFolderOf } from '@/platform/paths';
import { pause } from '@/platform/pause';
import { thumbnailCache } from '@/platform/thumbnailCache';

import { clashKey, cleanName, firstFreeName } from '../names';
import { documentTable, pathOfDocument, type PdfDocument } from './document';
import { countNameHolders, documentById, noteChanges, showChanges } from './store';

/** A whole, checked PDF in the scratch folder. */
export interface NewDocument extends Omit<PdfDocument, 'id' | 'uri' | 'createdAt' | 'updatedAt'> {
  scratchPath: string;
  /** Such as "_part2". It survives when a long name is shortened. */
  nameSuffix?: string;
}

const BATCH_SIZE = 50;

function inBatches<T>(items: readonly T[]): T[][] {
  const starts = Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batch) => batch * BATCH_SIZE);
  return starts.map((start) => items.slice(start, start + BATCH_SIZE));
}

/** Hands out names that clash neither with the library nor with each other. `ownName` counts as free. */
export function createNamer(ownName?: string): (name: string, suffix?: string) => string {
  const ownKey = ownName && clashKey(ownName);
  const handedOut = new Set<string>();
  const taken = { has: (key: string) => handedOut.has(key) || countNameHolders(key) > (key === ownKey ? 1 : 0) };
  return (name, suffix = '') => {
    const free = firstFreeName(name, suffix, taken);
    handedOut.add(clashKey(free));
    return free;
  };
}

/** Moves the files into place, then records them. If any step fails, none is added. The caller announces them. */
export function addDocuments(additions: readonly NewDocument[], signal: AbortSignal): Promise<PdfDocument[]> {
  return instances.runExclusively(async () => {
    const nameFor = createNamer();
    const now = new Date().toISOString();
    const moves = additions.map(({ scratchPath, name, nameSuffix, ...facts }) => {
      const id = newId();
      const place = { id, uri: pathOfDocument(id), createdAt: now, updatedAt: now };
      return { scratchPath, document: { ...facts, ...place, name: nameFor(name, nameSuffix) } };
    });
    const documents = moves.map((move) => move.document);
    try {
      for (const batch of inBatches(moves)) {
        throwIfCancelled(signal);
        const moving = batch.map(({ scratchPath, document }) => fileStorage.move(scratchPath, document.uri));
        // No move may still be on its way when a failure takes the others back.
        await Promise.allSettled(moving);
        await Promise.all(moving);
        await documentTable.write(batch.map((move) => move.document));
      }
      throwIfCancelled(signal);
    } catch (error) {
      await attempt(erase(documents));
      throw error;
    }
    noteChanges(documents);
    return documents;
  });
}

/** Files go before rows: the next launch drops a row with no file, but would bring back a file with no row. */
async function erase(documents: readonly PdfDocument[]): Promise<void> {
  const erasedIds: string[] = [];
  try {
    for (const { id, uri } of documents) {
      await fileStorage.remove(uri);
      // Phones delete synchronously.
      if (erasedIds.push(id) % BATCH_SIZE === 0) await pause();
      thumbnailCache.forget(uri);
      await attempt(fileStorage.remove(shareFolderOf(uri)));
    }
  } finally {
    showChanges([], erasedIds);
    await attempt(documentTable.remove(erasedIds));
  }
}

export function eraseDocuments(ids: readonly string[]): Promise<void> {
  return instances.runExclusively(() => erase(ids.map(documentById).filter((document) => document !== undefined)));
}

/** Resolves to undefined if the Document was deleted meanwhile. */
function reviseDocument(
  id: string,
  revise: (current: PdfDocument) => Partial<PdfDocument>,
): Promise<PdfDocument | undefined> {
  return instances.runExclusively(async () => {
    const current = documentById(id);
    if (!current) return undefined;
    const revised = { ...current, ...revise(current) };
    await documentTable.write([revised]);
    showChanges([revised]);
    return revised;
  });
}

/** A name that clashes gets " (2)". Rejects with a PdfError if it cannot be saved. */
export function renameDocument(id: string, name: string): Promise<PdfDocument | undefined> {
  return reviseDocument(id, (current) => ({
    name: createNamer(current.name)(cleanName(name)),
    updatedAt: new Date().toISOString(),
  }));
}

export async function recordPageCount(id: string, pageCount: number): Promise<void> {
  await reviseDocument(id, () => ({ pageCount }));
}
