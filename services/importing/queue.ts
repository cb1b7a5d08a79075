import { create } from 'zustand';

import type { IncomingFile } from '@/platform/contracts';
import { attempt, toPdfError } from '@/platform/errors';
import { newId } from '@/platform/paths';

import type { PdfDocument } from '../library/document';
import { announceChanges, documentById } from '../library/store';
import { cleanName } from '../names';
import { createSerialQueue } from '../serialQueue';
import { importOne } from './importOne';
import { isUnderWay, type ImportRow, type ImportState } from './rows';

export interface ImportListeners {
  /** A retry or "Import a copy" that succeeds after importFiles has resolved. */
  onLateDocument?(document: PdfDocument): void;
}

interface Entry {
  row: ImportRow;
  file: IncomingFile;
  controller: AbortController;
  /** Resolves when the latest try has ended. */
  settled: Promise<void>;
  onDocument(document: PdfDocument): void;
}

/** A thousand small files would otherwise redraw Files and the import rows four thousand times. */
const PUBLISH_INTERVAL_MS = 200;

/** Every file since the rows were last dismissed, in the order chosen. */
export const useImports = create<{ rows: readonly ImportRow[] }>(() => ({ rows: [] }));

const entries = new Map<string, Entry>();
const queue = createSerialQueue();
let publishTimer: ReturnType<typeof setTimeout> | undefined;

function publish(): void {
  clearTimeout(publishTimer);
  publishTimer = undefined;
  announceChanges();
  useImports.setState({ rows: Array.from(entries.values(), (entry) => entry.row) });
}

function setState(entry: Entry, state: ImportState): void {
  entry.row = { ...entry.row, state };
  publishTimer ??= setTimeout(publish, PUBLISH_INTERVAL_MS);
}

function schedule(entry: Entry, allowRepeat: boolean): void {
  const { signal } = (entry.controller = new AbortController());
  setState(entry, { kind: 'waiting' });
  entry.settled = queue.run(signal, async () => {
    try {
      const onStep = (step: ImportState) => setState(entry, step);
      const { document, isRepeat } = await importOne(entry.file, { signal, allowRepeat, onStep });
      if (!isRepeat) await attempt(entry.file.release());
      entry.row = { ...entry.row, name: document.name, size: document.sizeBytes };
      setState(entry, { kind: isRepeat ? 'repeat' : 'imported', documentId: document.id });
      entry.onDocument(document);
    } catch (error) {
      setState(entry, signal.aborted ? { kind: 'cancelled' } : { kind: 'failed', reason: toPdfError(error).reason });
    }
  });
}

function documentOf({ row: { state } }: Entry): PdfDocument[] {
  const document = 'documentId' in state ? documentById(state.documentId) : undefined;
  return document ? [document] : [];
}

/**
 * Adds the files to the queue. Resolves, once each has an outcome, to the Documents of those that are in Files now,
 * in the order given. Never rejects: what went wrong is in the rows.
 */
export async function importFiles(files: readonly IncomingFile[], listeners?: ImportListeners): Promise<PdfDocument[]> {
  let hasResolved = false;
  const batch = files.map((file): Entry => {
    const row: ImportRow = { id: newId(), name: cleanName(file.name), size: file.size, state: { kind: 'waiting' } };
    const onDocument = (document: PdfDocument) => hasResolved && listeners?.onLateDocument?.(document);
    return { row, file, onDocument, controller: new AbortController(), settled: Promise.resolve() };
  });
  for (const entry of batch) {
    entries.set(entry.row.id, entry);
    schedule(entry, false);
  }
  publish();
  // A row may be retried while the others are still on their way.
  do await Promise.all(batch.map((entry) => entry.settled));
  while (batch.some((entry) => isUnderWay(entry.row.state)));
  publish();
  hasResolved = true;
  return batch.flatMap(documentOf);
}

async function tryAgain(rowId: string, from: ImportState['kind'][], allowRepeat: boolean): Promise<void> {
  const entry = entries.get(rowId);
  if (!entry || !from.includes(entry.row.state.kind)) return;
  schedule(entry, allowRepeat);
  publish();
  await entry.settled;
  publish();
}

/** For a row that failed or was cancelled. */
export function retryImport(rowId: string): Promise<void> {
  return tryAgain(rowId, ['failed', 'cancelled'], false);
}

/** For a row that is already in Files. */
export function importCopy(rowId: string): Promise<void> {
  return tryAgain(rowId, ['repeat'], true);
}

async function cancel(chosen: Entry[]): Promise<void> {
  for (const entry of chosen) {
    entry.controller.abort();
    if (entry.row.state.kind === 'waiting') setState(entry, { kind: 'cancelled' });
  }
  await Promise.all(chosen.map((entry) => entry.settled));
  publish();
}

export function cancelImport(rowId: string): Promise<void> {
  const entry = entries.get(rowId);
  return cancel(entry ? [entry] : []);
}

export function cancelAllImports(): Promise<void> {
  return cancel([...entries.values()]);
}

/** Removes the rows that have an outcome. */
export async function dismissImports(): Promise<void> {
  const finished = [...entries.values()].filter((entry) => !isUnderWay(entry.row.state));
  for (const entry of finished) entries.delete(entry.row.id);
  publish();
  for (const entry of finished) await attempt(entry.file.release());
}
