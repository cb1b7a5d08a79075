import { create } from 'zustand';

import type { PdfDocument } from './document';

interface LibraryState {
  byId: ReadonlyMap<string, PdfDocument>;
  /** In no order. */
  documents: readonly PdfDocument[];
}

const libraryStore = create<LibraryState>(() => ({ byId: new Map(), documents: [] }));

export function useAllDocuments(): readonly PdfDocument[] {
  return libraryStore((state) => state.documents);
}

/** Undefined once the file is deleted. */
export function useDocumentById(id: string | undefined): PdfDocument | undefined {
  return libraryStore((state) => (id === undefined ? undefined : state.byId.get(id)));
}

export function allDocuments(): readonly PdfDocument[] {
  return libraryStore.getState().documents;
}

export function documentById(id: string): PdfDocument | undefined {
  return libraryStore.getState().byId.get(id);
}

/** Changes what is shown, not what is stored. */
export function showChanges(changed: readonly PdfDocument[], removedIds: readonly string[] = []): void {
  if (changed.length + removedIds.length === 0) return;
  const byId = new Map(libraryStore.getState().byId);
  for (const document of changed) byId.set(document.id, document);
  for (const id of removedIds) byId.delete(id);
  libraryStore.setState({ byId, documents: Array.from(byId.values()) });
}
