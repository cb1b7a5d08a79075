import { watchArrivals as watchPlatformArrivals } from '@/platform/arrivals';
import type { ArrivalListener, FolderContents, IncomingFile } from '@/platform/contracts';
import { picker } from '@/platform/picker';

import { compareKeys, naturalKey } from '../names';

export type PickOutcome<T> = { kind: 'picked'; value: T } | { kind: 'cancelled' } | { kind: 'failed' };

function outcomeOf<T>(pick: Promise<T | null>): Promise<PickOutcome<T>> {
  return pick.then(
    (value) => (value === null ? { kind: 'cancelled' } : { kind: 'picked', value }),
    () => ({ kind: 'failed' }),
  );
}

/** Opens the system picker. Call it straight from the tap: browsers open a picker only then. */
export function pickDeviceFiles({ multiple }: { multiple: boolean }): Promise<PickOutcome<IncomingFile[]>> {
  return outcomeOf(picker.chooseFiles(multiple));
}

/** Opens the system's folder picker. The PDFs come in natural order, folder by folder. */
export function pickDeviceFolder(): Promise<PickOutcome<FolderContents>> {
  return outcomeOf(picker.chooseFolder().then((found) => found && { ...found, files: inNaturalOrder(found.files) }));
}

/** Files that come unasked: "Open with" on phones, a drop in browsers. Returns the way to stop listening. */
export function watchArrivals(listener: ArrivalListener): () => void {
  const hasFolder = (files: IncomingFile[]) => files.some((file) => file.folder !== '');
  return watchPlatformArrivals({
    ...listener,
    onFiles: (files) => listener.onFiles(hasFolder(files) ? inNaturalOrder(files) : files),
  });
}

function inNaturalOrder(files: IncomingFile[]): IncomingFile[] {
  return files
    .map((file) => ({
      file,
      // The separator sorts before every letter, so a folder's subfolders stay with it.
      folderKey: naturalKey(file.folder).replace(/\//g, '\0'),
      nameKey: naturalKey(file.name.replace(/\.pdf$/i, '')),
    }))
    .sort((a, b) => compareKeys(a.folderKey, b.folderKey) || compareKeys(a.nameKey, b.nameKey))
    .map(({ file }) => file);
}
