import { Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { ByteSource } from '@/engine/contract';

import { compareBlocks } from './compareBlocks';
import type { FileStorage } from './contracts';
import { withPdfErrors } from './errors';
import { pause } from './pause';
import { fileAt, folderAt, openForReading } from './phone/locations';

async function whileOpen<T>(path: string, work: (source: ByteSource) => Promise<T>): Promise<T> {
  const source = openForReading(fileAt(path));
  try {
    return await work(source);
  } finally {
    source.close();
  }
}

const readerOf = (source: ByteSource) => (position: number, length: number) =>
  pause().then(() => source.read(position, length));

export const fileStorage: FileStorage = {
  prepareFolder: (path) =>
    withPdfErrors(async () => {
      const folder = folderAt(path);
      folder.create({ intermediates: true, idempotent: true });
      // Android's backup is off for the whole app. This call puts "file://" back without escaping anything.
      if (Platform.OS === 'ios') await ReactNativeBlobUtil.ios.excludeFromBackupKey(folder.uri.replace('file://', ''));
    }),

  // Directory.list() blocks, and builds a native object for each of thousands of entries.
  list: (path) => withPdfErrors(() => readDirectoryAsync(folderAt(path).uri)),

  describe: (path) =>
    withPdfErrors(() => {
      const { exists, size = 0, modificationTime } = fileAt(path).info();
      if (!exists) throw new Error('No such file');
      return { size, modifiedAt: modificationTime ?? Date.now() };
    }),

  move: (from, to) => withPdfErrors(() => fileAt(from).move(fileAt(to))),

  remove: (path) =>
    withPdfErrors(() => {
      const { exists, isDirectory } = Paths.info(fileAt(path).uri);
      if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
    }),

  // iOS gives null when it cannot tell. A write that does not fit still fails by itself.
  freeBytes: () => withPdfErrors(() => Paths.availableDiskSpace ?? Infinity),

  haveSameBytes: (firstPath, secondPath, signal) =>
    withPdfErrors(() =>
      whileOpen(firstPath, (first) =>
        whileOpen(
          secondPath,
          async (second) =>
            first.size === second.size && compareBlocks(first.size, readerOf(first), readerOf(second), signal),
        ),
      ),
    ),
};
