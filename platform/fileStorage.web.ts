import { fileAt, folderAt, handleAt, readSlice, removeEntry, splitPath } from './browser/opfs';
import { compareBlocks } from './compareBlocks';
import type { FileStorage } from './contracts';
import { withPdfErrors } from './errors';

/** Every browser with OPFS has this method, which TypeScript does not declare yet. */
type MovableHandle = FileSystemFileHandle & { move(folder: FileSystemDirectoryHandle, name: string): Promise<void> };

export const fileStorage: FileStorage = {
  prepareFolder: (path) => withPdfErrors(async () => void (await folderAt(path, true))),

  list: (path) =>
    withPdfErrors(async () => {
      const names: string[] = [];
      for await (const name of (await folderAt(path)).keys()) names.push(name);
      return names;
    }),

  describe: (path) =>
    withPdfErrors(async () => {
      const { size, lastModified } = await fileAt(path);
      return { size, modifiedAt: lastModified };
    }),

  move: (from, to) =>
    withPdfErrors(async () => {
      const [folder, name] = splitPath(to);
      await ((await handleAt(from)) as MovableHandle).move(await folderAt(folder), name);
    }),

  remove: (path) => withPdfErrors(() => removeEntry(path)),

  freeBytes: () =>
    withPdfErrors(async () => {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    }),

  haveSameBytes: (firstPath, secondPath, signal) =>
    withPdfErrors(async () => {
      const [first, second] = await Promise.all([fileAt(firstPath), fileAt(secondPath)]);
      const readerOf = (file: File) => (position: number, length: number) => readSlice(file, position, length);
      return first.size === second.size && compareBlocks(first.size, readerOf(first), readerOf(second), signal);
    }),
};
