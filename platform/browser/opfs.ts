/** Each step down a path is a round trip to the browser process, and a handle stays good if its folder is remade. */
const folders = new Map<string, FileSystemDirectoryHandle>();

export async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  const known = create ? undefined : folders.get(path);
  if (known) return known;
  const [parent, name] = splitPath(path);
  const folder = await (path === ''
    ? navigator.storage.getDirectory()
    : (await folderAt(parent, create)).getDirectoryHandle(name, { create }));
  folders.set(path, folder);
  return folder;
}

export function splitPath(path: string): [parent: string, name: string] {
  const slash = path.lastIndexOf('/');
  return [path.slice(0, Math.max(slash, 0)), path.slice(slash + 1)];
}

export async function handleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const [parent, name] = splitPath(path);
  return (await folderAt(parent)).getFileHandle(name, { create });
}

/** Reads nothing yet, and takes no lock. */
export async function fileAt(path: string): Promise<File> {
  return (await handleAt(path)).getFile();
}

export async function readSlice(file: Blob, position: number, length: number): Promise<Uint8Array> {
  return new Uint8Array(await file.slice(position, position + length).arrayBuffer());
}

export async function removeEntry(path: string): Promise<void> {
  const [parent, name] = splitPath(path);
  try {
    await (await folderAt(parent)).removeEntry(name, { recursive: true });
  } catch (error) {
    if ((error as DOMException).name !== 'NotFoundError') throw error;
  }
}
