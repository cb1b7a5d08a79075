import { Directory, File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { PdfError } from '@/engine/errors';

import type { CopiedFile, CopyOptions, IncomingFile } from '../contracts';
import { attempt, throwIfCancelled, withPdfErrors } from '../errors';
import { fileStorage } from '../fileStorage';
import { newScratchPath } from '../paths';
import { barePathOf, fileAt, folderAt } from './locations';

export type FileClaims = Pick<IncomingFile, 'name' | 'size' | 'folder'>;

const PROGRESS_INTERVAL_MS = 100;
const PATH_MAX = 4096;
const NAME_MAX = 255;
const PADDING_FOLDER = '_'.repeat(32);

/** `copy` resolves to the file's name. A native copy can be neither watched nor stopped, so this stands in for both. */
function supervise(path: string, { signal, onBytes }: CopyOptions, copy: () => Promise<string>): Promise<CopiedFile> {
  const target = fileAt(path);
  const timer = setInterval(() => onBytes(target.size ?? 0), PROGRESS_INTERVAL_MS);
  const copied = withPdfErrors(async () => {
    try {
      throwIfCancelled(signal);
      const name = await copy();
      throwIfCancelled(signal);
      return { name, size: target.size };
    } catch (error) {
      await attempt(fileStorage.remove(path));
      throw error;
    }
  });
  return new Promise<CopiedFile>((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new PdfError('cancelled')));
    copied.then(resolve, reject);
  }).finally(() => clearInterval(timer));
}

/** Android's copy goes by the descriptor's size, so from a provider that streams through a pipe it copies nothing. */
async function copyAgainIfEmpty(uri: string, target: File): Promise<void> {
  if (target.size === 0 && uri.startsWith('content:')) await copyAsync({ from: uri, to: target.uri });
}

/** A file that stays where it is, such as a content:// URI. */
export function incomingFile(uri: string, claims: FileClaims): IncomingFile {
  return {
    ...claims,
    copyTo: (path, options) =>
      supervise(path, options, async () => {
        await new File(uri).copy(fileAt(path));
        await copyAgainIfEmpty(uri, fileAt(path));
        return claims.name;
      }),
    release: async () => undefined,
  };
}

/** A temporary copy made by iOS. It moves to the scratch folder at once, so that it goes even if the app is killed. */
export async function adoptTemporaryCopy(uri: string, claims: FileClaims): Promise<IncomingFile> {
  const file = new File(uri);
  // A move updates `uri`. If it fails, the file is imported from where it is.
  await attempt(file.move(fileAt(newScratchPath())));
  return {
    ...incomingFile(file.uri, claims),
    release: () => withPdfErrors(() => (file.exists ? file.delete() : undefined)),
  };
}

/**
 * A content:// URI whose name is unknown. The only way to learn it is to copy into a folder, and the library then
 * uses the provider's name as a path, "../" and all. So that folder lies deep enough that a name able to climb out
 * of `root` would pass the system's limit on the length of a path.
 */
function createSealedFolder(root: Directory): Directory {
  const depth = Math.floor((PATH_MAX - NAME_MAX - 2 - barePathOf(root).length) / (PADDING_FOLDER.length + 1));
  const folder = new Directory(root, Array(depth).fill(PADDING_FOLDER).join('/'));
  folder.create({ intermediates: true });
  return folder;
}

export function incomingUnnamedFile(uri: string): IncomingFile {
  const claims = { name: nameInUri(uri), size: null, folder: '' };
  const copyAndName = async (path: string) => {
    const rootPath = newScratchPath();
    try {
      const folder = createSealedFolder(folderAt(rootPath));
      await new File(uri).copy(folder);
      const [copy] = folder.list();
      const { name } = copy;
      await copy.move(fileAt(path));
      return name;
    } finally {
      await attempt(fileStorage.remove(rootPath));
    }
  };
  return {
    ...incomingFile(uri, claims),
    copyTo: (path, options) =>
      supervise(path, options, async () => {
        const name = await copyAndName(path).catch(async () => {
          // The provider's name is no file name: too long, or with a slash in it.
          await new File(uri).copy(fileAt(path));
          return claims.name;
        });
        await copyAgainIfEmpty(uri, fileAt(path));
        return name;
      }),
  };
}

/** The last part of a URI, where it is a PDF's name and not an id such as "msf:37". */
function nameInUri(uri: string): string {
  try {
    return /[^/:]+\.pdf$/i.exec(new File(uri).name)?.[0] ?? '';
  } catch {
    return '';
  }
}
