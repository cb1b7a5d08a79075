import type { PdfFacts } from '@/engine/contract';
import { attempt, toPdfError } from '@/platform/errors';
import { fileStorage } from '@/platform/fileStorage';
import { instances } from '@/platform/instances';
import { DOCUMENTS_FOLDER } from '@/platform/paths';
import { pdfEngine } from '@/platform/pdfEngine';

import { timeStamp } from '../names';
import { createNamer } from './changes';
import { documentTable, idOfStoredFile, pathOfDocument, type PdfDocument } from './document';
import { allDocuments, documentById, showChanges } from './store';

const UNREADABLE: PdfFacts = { pageCount: null, isEncrypted: false, needsPassword: false };
/** Another tab's split reports thousands of rows, one event each. */
const OTHER_TAB_BATCH_MS = 30;

export async function restoreLibrary(): Promise<void> {
  followOtherTabs();
  showChanges(await documentTable.readAll());
}

function followOtherTabs(): void {
  const waiting = new Map<string, PdfDocument | null>();
  const show = () => {
    const changed = [...waiting.values()].filter((document) => document !== null);
    const removedIds = [...waiting.keys()].filter((id) => !waiting.get(id));
    waiting.clear();
    showChanges(changed, removedIds);
  };
  documentTable.watch((id, document) => {
    if (waiting.size === 0) setTimeout(show, OTHER_TAB_BATCH_MS);
    waiting.set(id, document);
  });
}

/** Makes the rows agree with the stored files, which are the truth. It never removes a file. */
export function reconcileLibrary(): Promise<void> {
  return instances.runExclusively(async () => {
    const fileNames = await fileStorage.list(DOCUMENTS_FOLDER);
    const storedIds = new Set(fileNames.map(idOfStoredFile).filter((id) => id !== null));

    const deadIds = allDocuments()
      .map((document) => document.id)
      .filter((id) => !storedIds.has(id));
    showChanges([], deadIds);
    await attempt(documentTable.remove(deadIds));

    const nameFor = createNamer();
    const found: PdfDocument[] = [];
    for (const id of storedIds) {
      if (!documentById(id)) await attempt(relist(id, nameFor).then((document) => found.push(document)));
    }
    showChanges(found);
  });
}

async function relist(id: string, nameFor: (name: string) => string): Promise<PdfDocument> {
  // Undefined when the index will not answer. The row may then be intact, so it is not written over.
  const row = await documentTable.read(id).catch(() => undefined);
  if (row) return row;

  const uri = pathOfDocument(id);
  const { size, modifiedAt } = await fileStorage.describe(uri);
  const facts = await pdfEngine.inspect({ path: uri }).catch((error: unknown) => {
    return toPdfError(error).reason === 'storage-failed' ? null : UNREADABLE;
  });
  const storedAt = new Date(modifiedAt);
  const document: PdfDocument = {
    ...(facts ?? UNREADABLE),
    id,
    uri,
    name: nameFor(`Recovered_${timeStamp(storedAt)}`),
    origin: 'imported',
    sizeBytes: size,
    createdAt: storedAt.toISOString(),
    updatedAt: storedAt.toISOString(),
    sourceJobId: null,
  };
  if (row === null && facts) await attempt(documentTable.write([document]));
  return document;
}
