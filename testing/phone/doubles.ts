// Stand-ins for the smaller native libraries, each written from its Kotlin and Swift source.
import { readFileSync } from 'node:fs';
import { join, posix } from 'node:path';

import { codedError, device, nativeCall, toFileUri, type OfferedFile } from './device';
import { pathOf, readContent } from './nativeFileSystem';
import { createSystemPicker, offer, sizeClaimedBy } from './providers';

const openPicker = createSystemPicker();

export const documentPicker = {
  async getDocumentAsync({ multiple = false, copyToCacheDirectory = true }): Promise<unknown> {
    if (copyToCacheDirectory) throw new Error('The cache copy blocks the UI thread and is never removed');
    const answer = await openPicker();
    if (answer === 'cancel') return { canceled: true, assets: null };
    const files = (answer as OfferedFile[]).slice(0, multiple ? undefined : 1);
    return { canceled: false, assets: files.map((file) => ({ ...offer(file, 'picker'), size: sizeClaimedBy(file) })) };
  },
};

export const legacyFileSystem = {
  async readDirectoryAsync(uri: string): Promise<string[]> {
    nativeCall('readDirectory');
    if (!device.disk.folders.has(pathOf(uri))) throw codedError('ERR_FILE_SYSTEM_CANNOT_READ_DIRECTORY');
    return device.disk.children(pathOf(uri)).map((path) => posix.basename(path));
  },
  async copyAsync({ from, to }: { from: string; to: string }): Promise<void> {
    nativeCall('copyAsync');
    device.disk.write(pathOf(to), readContent(device.content.get(from)));
  },
};

export const sharing = {
  isAvailableAsync: async (): Promise<boolean> => device.canShare,
  async shareAsync(uri: string, { mimeType }: { mimeType?: string }): Promise<void> {
    nativeCall('share');
    if (!uri.startsWith('file:')) throw codedError('ERR_SHARING_INVALID_ARGS');
    const path = decodeURIComponent(new URL(uri).pathname);
    device.shared.push({ name: posix.basename(path), bytes: device.disk.read(path), mimeType });
  },
};

export const blobUtil = {
  ios: {
    async excludeFromBackupKey(path: string): Promise<void> {
      if (!device.disk.folders.has(pathOf(`file://${path}`))) throw codedError('EUNSPECIFIED');
      device.excludedFromBackup.push(pathOf(`file://${path}`));
    },
  },
};

const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

function requireSome(items: readonly unknown[]): void {
  if (items.length === 0) throw new Error('[AsyncStorage] Expected a list that is not empty');
}

export const asyncStorage = {
  async getAllKeys(): Promise<string[]> {
    nativeCall('getAllKeys');
    return [...device.values.keys()];
  },
  async multiGet(keys: string[]): Promise<[string, string | null][]> {
    nativeCall('multiGet');
    const pairs = keys.map((key): [string, string | null] => [key, device.values.get(key) ?? null]);
    if (pairs.some(([, value]) => (value?.length ?? 0) > ANDROID_ROW_LIMIT)) throw new Error('Row too big');
    return pairs;
  },
  async getItem(key: string): Promise<string | null> {
    return (await asyncStorage.multiGet([key]))[0][1];
  },
  async multiSet(pairs: [string, string][]): Promise<void> {
    requireSome(pairs);
    // Only Android writes them in one transaction.
    for (const [key, value] of pairs) {
      nativeCall('multiSet');
      device.values.set(key, value);
    }
  },
  async multiRemove(keys: string[]): Promise<void> {
    requireSome(keys);
    nativeCall('multiRemove');
    for (const key of keys) device.values.delete(key);
  },
};

/** The font of text pages, as the package of a release build gives it out. */
export async function unpackFont(): Promise<{ localUri: string }> {
  const path = '/bundle/NotoSans-Regular.ttf';
  device.disk.place(path, new Uint8Array(readFileSync(join(__dirname, '../../assets/fonts', posix.basename(path)))));
  return { localUri: toFileUri(path) };
}
