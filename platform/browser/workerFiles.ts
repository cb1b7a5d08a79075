import type { EngineFiles, RunOptions } from '@/engine/contract';
import { PdfError } from '@/engine/errors';

import { attempt, throwIfCancelled, toPdfError, withPdfErrors } from '../errors';
import { handleAt, readSlice, removeEntry } from './opfs';

/** Only workers have these, and TypeScript declares them only in a library that cannot be used beside the DOM's. */
interface SyncHandle {
  getSize(): number;
  read(buffer: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array): number;
  truncate(size: number): void;
  close(): void;
}
type WorkerFileHandle = { createSyncAccessHandle(options: { mode: 'read-only' | 'readwrite' }): Promise<SyncHandle> };

const COPY_BLOCK_BYTES = 4 * 1024 * 1024;

/** 'read-only' lets the other worker and other tabs have the same file open. */
async function openSync(path: string, mode: 'read-only' | 'readwrite'): Promise<SyncHandle> {
  const handle = (await handleAt(path, mode === 'readwrite')) as unknown as WorkerFileHandle;
  return handle.createSyncAccessHandle({ mode });
}

export const workerFiles: EngineFiles = {
  openSource: (path) =>
    withPdfErrors(async () => {
      const handle = await openSync(path, 'read-only');
      const size = handle.getSize();
      return {
        size,
        read(position: number, length: number) {
          const buffer = new Uint8Array(Math.max(0, Math.min(length, size - position)));
          return buffer.subarray(0, handle.read(buffer, { at: position }));
        },
        close: () => handle.close(),
      };
    }),

  openSink: (path) =>
    withPdfErrors(async () => {
      const handle = await openSync(path, 'readwrite');
      if (handle.getSize() > 0) handle.truncate(0);
      return {
        write(bytes: Uint8Array) {
          try {
            // A private window that runs out of memory reports it in the count, without throwing.
            if (handle.write(bytes) !== bytes.length) throw new PdfError('no-space');
          } catch (error) {
            throw toPdfError(error);
          }
        },
        close: () => handle.close(),
      };
    }),

  remove: (path) => withPdfErrors(() => removeEntry(path)),
};

/** Reads the next block while it writes this one. Progress is in bytes. */
export async function copyIntoStorage(
  file: Blob,
  path: string,
  { signal, onProgress }: Required<RunOptions>,
): Promise<number> {
  let next = readSlice(file, 0, COPY_BLOCK_BYTES);
  try {
    void attempt(next);
    const sink = await workerFiles.openSink(path);
    try {
      for (let copied = 0; ; onProgress(copied)) {
        const block = await next;
        throwIfCancelled(signal);
        copied += block.length;
        const isLast = block.length < COPY_BLOCK_BYTES;
        if (!isLast) void attempt((next = readSlice(file, copied, COPY_BLOCK_BYTES)));
        sink.write(block);
        if (isLast) return copied;
      }
    } finally {
      sink.close();
    }
  } catch (error) {
    await attempt(removeEntry(path));
    throw error;
  }
}
