import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { ByteSource } from '@/engine/contract';

// Worked out at each use and never stored, because iOS moves the root on updates.
export const fileAt = (path: string): File => new File(Paths.document, path);
export const folderAt = (path: string): Directory => new Directory(Paths.document, path);

/** For libraries that take a path and not a URI. */
export const barePathOf = (entry: File | Directory): string => decodeURIComponent(entry.uri.replace('file://', ''));

/** Read-only, as the default mode would create a missing file on Android. */
export function openForReading(file: File): ByteSource {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: handle.size ?? 0,
    read(position, length) {
      handle.offset = position;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}
