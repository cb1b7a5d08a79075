import { Directory, File } from 'expo-file-system';

import { PdfError } from '@/engine/errors';

import type { FolderContents, IncomingFile } from '../contracts';
import { pause } from '../pause';
import { HEADER_SEARCH_BYTES, isLikelyPdf, joinFolder } from '../picking';
import { incomingFile } from './incoming';
import { openForReading } from './locations';

/** URIs of these kinds end in the entry's name. Those of other Android providers end in an id. */
const URI_WITH_NAME = /^(file:|content:\/\/com\.android\.externalstorage\.documents\/)/;
/** What iCloud leaves in place of a file that is not downloaded. */
const CLOUD_PLACEHOLDER = /^\.(.+\.pdf)\.icloud$/i;
const ENTRIES_BETWEEN_PAUSES = 10;

/** On Android a volume's top entries are called "primary:Name". */
const nameInUri = ({ uri, name }: File | Directory) =>
  uri.startsWith('content:') && !/%2F[^/]*\/?$/i.test(uri) ? name.replace(/^[^:]*:/, '') : name;

function listWithNames(folder: Directory): { entry: File | Directory; name: string }[] {
  const entries = folder.list();
  // info() has the display names, in the order of list(), but walks the whole tree to add up its size.
  const names = URI_WITH_NAME.test(folder.uri) ? undefined : folder.info().files;
  return entries.map((entry, index) => ({
    entry,
    name: names?.length === entries.length ? names[index] : nameInUri(entry),
  }));
}

async function readStart(file: File): Promise<Uint8Array> {
  const source = openForReading(file);
  try {
    return source.read(0, HEADER_SEARCH_BYTES);
  } finally {
    source.close();
  }
}

function cloudFile(parent: Directory, name: string, folder: string): IncomingFile {
  const real = new File(parent, name);
  const file = incomingFile(real.uri, { name, size: null, folder });
  return { ...file, copyTo: (...args) => (real.exists ? file.copyTo(...args) : Promise.reject(new PdfError('empty'))) };
}

export async function scanFolder(root: Directory): Promise<FolderContents> {
  const contents: FolderContents = { name: nameInUri(root), files: [], skippedFolders: 0 };
  const waiting = [{ directory: root, folder: '' }];
  let visited = 0;
  for (const { directory, folder } of waiting) {
    try {
      for (const { entry, name } of listWithNames(directory)) {
        // Each of these calls blocks until the provider answers.
        if (++visited % ENTRIES_BETWEEN_PAUSES === 0) await pause();
        const cloudName = CLOUD_PLACEHOLDER.exec(name)?.[1];
        if (entry instanceof Directory) waiting.push({ directory: entry, folder: joinFolder(folder, name) });
        else if (cloudName) contents.files.push(cloudFile(directory, cloudName, folder));
        else if (await isLikelyPdf(name, () => readStart(entry))) {
          contents.files.push(incomingFile(entry.uri, { name, size: entry.size || null, folder }));
        }
      }
    } catch (error) {
      if (directory === root) throw error;
      contents.skippedFolders++;
    }
  }
  return contents;
}
