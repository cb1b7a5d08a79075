import { incomingFile, incomingIfPdf } from './browser/incoming';
import type { IncomingFile, WatchArrivals } from './contracts';
import { joinFolder } from './picking';

async function listEntries(folder: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = folder.createReader();
  const entries: FileSystemEntry[] = [];
  // Each read gives at most a hundred.
  for (;;) {
    const batch = await new Promise<FileSystemEntry[]>((resolve, reject) => reader.readEntries(resolve, reject));
    if (batch.length === 0) return entries;
    entries.push(...batch);
  }
}

/** One entry that will not open does not stop the others. */
async function pdfsIn(entry: FileSystemEntry, parent: string): Promise<IncomingFile[]> {
  try {
    if (entry.isFile) {
      const file = await new Promise<File>((resolve, reject) => (entry as FileSystemFileEntry).file(resolve, reject));
      return await incomingIfPdf(file, parent);
    }
    const children = await listEntries(entry as FileSystemDirectoryEntry);
    return (await Promise.all(children.map((child) => pdfsIn(child, joinFolder(parent, entry.name))))).flat();
  } catch {
    return [];
  }
}

/** A file dropped by itself is always taken, so that its row can say what is wrong with it. */
function takeItem(item: DataTransferItem): Promise<IncomingFile[]> | IncomingFile[] {
  const entry = item.webkitGetAsEntry();
  if (entry?.isDirectory) return pdfsIn(entry, '');
  const file = item.getAsFile();
  return file ? [incomingFile(file)] : [];
}

export const watchArrivals: WatchArrivals = ({ onFiles, onDragChange }) => {
  const controller = new AbortController();
  // Entering a child fires before leaving its parent, so only a count tells when the window is left.
  let depth = 0;
  const setDepth = (next: number) => {
    if (next > 0 !== depth > 0) onDragChange?.(next > 0);
    depth = Math.max(0, next);
  };
  const listen = (type: 'dragenter' | 'dragover' | 'dragleave' | 'drop', handle?: (data: DataTransfer) => void) => {
    const listener = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Otherwise the browser leaves the app to show the file.
      event.preventDefault();
      handle?.(event.dataTransfer);
    };
    window.addEventListener(type, listener, { signal: controller.signal, capture: true });
  };

  listen('dragenter', () => setDepth(depth + 1));
  listen('dragleave', () => setDepth(depth - 1));
  listen('dragover');
  listen('drop', ({ items }) => {
    setDepth(0);
    // The items are emptied as soon as this handler returns.
    void Promise.all(Array.from(items, takeItem)).then((found) => onFiles(found.flat()));
  });
  return () => controller.abort();
};
