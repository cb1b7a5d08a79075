import type { IncomingFile } from '../contracts';
import { HEADER_SEARCH_BYTES, isLikelyPdf } from '../picking';
import { readSlice } from './opfs';
import { callQuickWorker } from './workers';

let isPersistenceAsked = false;

export function incomingFile(file: File, folder = ''): IncomingFile {
  return {
    name: file.name,
    size: file.size,
    folder,
    async copyTo(path, { signal, onBytes }) {
      // Otherwise the browser may evict the library when its disk runs low. Firefox asks the user, so not at launch.
      if (!isPersistenceAsked) void navigator.storage.persist();
      isPersistenceAsked = true;
      const size = await callQuickWorker('copyIntoStorage', [file, path], { signal, onProgress: onBytes });
      return { name: file.name, size };
    },
    release: async () => undefined,
  };
}

/** For a file met in a folder: itself, or nothing if it is no PDF. */
export async function incomingIfPdf(file: File, folder: string): Promise<IncomingFile[]> {
  const isPdf = await isLikelyPdf(file.name, () => readSlice(file, 0, HEADER_SEARCH_BYTES));
  return isPdf ? [incomingFile(file, folder)] : [];
}
