import { create } from 'zustand';

import { clashKey } from '../names';
import type { PdfDocument } from './document';

// Changed in place, so that adding one Document costs the same however many there are.
const byId = new Map<string, PdfDocument>();
const holdersOfName = new Map<string, number>();
let hasUnannouncedChanges = false;

/** What the screens have been told, which can lag behind during an import. */
const useAnnounced = create<{ documents: readonly PdfDocument[] }>(() => ({ documents: [] }));

/** In no order. */
export function useAllDocuments(): readonly PdfDocument[] {
  return useAnnounced((state) => state.documents);
}

/** Undefined once the file is deleted. */
export function useDocumentById(id: string | undefined): PdfDocument | undefined {
  return useAnnounced(() => (id === undefined ? undefined : byId.get(id)));
}

export function allDocuments(): readonly PdfDocument[] {
  return Array.from(byId.values());
}

export function documentById(id: string): PdfDocument | undefined {
  return byId.get(id);
}

export function countNameHolders(key: string): number {
  return holdersOfName.get(key) ?? 0;
}

function tally(document: PdfDocument | undefined, change: 1 | -1): void {
  if (!document) return;
  const key = clashKey(document.name);
  const count = countNameHolders(key) + change;
  if (count > 0) holdersOfName.set(key, count);
  else holdersOfName.delete(key);
}

/** Changes the library in memory. The screens hear of it at the next announcement. */
export function noteChanges(changed: readonly PdfDocument[], removedIds: readonly string[] = []): void {
  for (const document of changed) {
    tally(byId.get(document.id), -1);
    tally(document, 1);
    byId.set(document.id, document);
  }
  for (const id of removedIds) {
    tally(byId.get(id), -1);
    byId.delete(id);
  }
  hasUnannouncedChanges ||= changed.length + removedIds.length > 0;
}

export function announceChanges(): void {
  if (!hasUnannouncedChanges) return;
  hasUnannouncedChanges = false;
  useAnnounced.setState({ documents: allDocuments() });
}

export function showChanges(changed: readonly PdfDocument[], removedIds?: readonly string[]): void {
  noteChanges(changed, removedIds);
  announceChanges();
}
