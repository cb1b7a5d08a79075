// Stands in for the Kotlin and Swift halves of expo-file-system. Its TypeScript half runs for real on top.
import { posix } from 'node:path';

import { codedError, device, documentRoot, nativeCall, toFileUri, type ContentEntry } from './device';
import { createSystemPicker, offer, offerFolder, sizeClaimedBy } from './providers';

const isIos = process.env.EXPO_OS === 'ios';

/** Android parses with java.net.URI, which refuses characters that a URL may leave unescaped. */
export function pathOf(uri: string): string {
  if (!isIos && /[\s[\]^|{}"<>`\\]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return decodeURIComponent(new URL(uri).pathname).replace(/\/$/, '');
}

export function readContent(entry: ContentEntry | undefined): Uint8Array {
  if (!entry || entry.isUnreadable) throw new Error('java.io.FileNotFoundException');
  return entry.bytes;
}

class Handle {
  offset = 0;
  private isOpen = true;

  constructor(
    private readonly contents: () => Uint8Array,
    private readonly path: string | null,
  ) {
    device.openHandles++;
  }

  get size(): number {
    return this.contents().length;
  }

  readBytes(length: number): Uint8Array {
    nativeCall('readBytes');
    if (!this.isOpen || this.path) throw codedError('ERR_UNABLE_TO_READ_HANDLE');
    const bytes = this.contents().slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes: Uint8Array): void {
    nativeCall('writeBytes');
    if (!this.isOpen || !this.path) throw codedError('ERR_UNABLE_TO_WRITE_HANDLE');
    const before = this.contents();
    device.disk.write(
      this.path,
      Buffer.concat([before.subarray(0, this.offset), bytes, before.subarray(this.offset + bytes.length)]),
    );
    this.offset += bytes.length;
  }

  close(): void {
    if (this.isOpen && device.openHandles > 0) device.openHandles--;
    this.isOpen = false;
  }
}

abstract class Entry {
  constructor(public uri: string) {}

  validatePath(): void {}

  protected get isContent(): boolean {
    return this.uri.startsWith('content:');
  }

  protected get content(): ContentEntry | undefined {
    return device.content.get(this.uri.replace(/\/$/, ''));
  }

  get path(): string {
    if (this.isContent) throw new Error(`This method cannot be used with content URIs: ${this.uri}`);
    return pathOf(this.uri);
  }

  abstract get exists(): boolean;

  delete(): void {
    nativeCall('delete');
    if (!this.exists) throw codedError('ERR_UNABLE_TO_DELETE');
    device.disk.remove(this.path);
  }
}

class FileSystemFile extends Entry {
  get exists(): boolean {
    return this.isContent ? this.content !== undefined : device.disk.files.has(this.path);
  }

  get size(): number | null {
    if (this.content) return sizeClaimedBy(this.content) ?? 0;
    return this.exists ? device.disk.read(this.path).length : null;
  }

  info(): { exists: boolean; size?: number; modificationTime?: number } {
    nativeCall('info');
    const file = device.disk.files.get(this.path);
    return file ? { exists: true, size: file.bytes.length, modificationTime: file.modifiedAt } : { exists: false };
  }

  create({ overwrite = false } = {}): void {
    nativeCall('create');
    if (this.exists && !overwrite) throw codedError('ERR_UNABLE_TO_CREATE');
    device.disk.write(this.path, new Uint8Array());
  }

  private contents(): Uint8Array {
    return this.isContent ? readContent(this.content) : device.disk.read(this.path);
  }

  async bytes(): Promise<Uint8Array> {
    return this.contents();
  }

  open(mode: 'r' | 'w'): Handle {
    nativeCall('open');
    if (this.isContent && !/\/(document|tree)\//.test(this.uri)) throw new Error('File handle is not supported');
    if (mode === 'w' && !isIos && !this.exists) this.create();
    const opened = this.contents();
    return mode === 'r' ? new Handle(() => opened, null) : new Handle(() => this.contents(), this.path);
  }

  /** Into a folder, Android uses the provider's display name as a path, unchecked. */
  private targetIn(destination: Entry): string {
    const name = this.isContent ? this.content?.name : posix.basename(this.path);
    const target = destination instanceof FileSystemDirectory ? `${destination.path}/${name}` : destination.path;
    if (device.disk.files.has(posix.normalize(target))) throw codedError('ERR_DESTINATION_ALREADY_EXISTS');
    return target;
  }

  async copy(destination: Entry): Promise<void> {
    nativeCall('copy');
    const target = this.targetIn(destination);
    const bytes = this.content?.isPiped ? new Uint8Array() : this.contents();
    device.disk.write(target, bytes.subarray(0, bytes.length >> 1));
    await device.copyGate;
    nativeCall('copy, second half');
    device.disk.write(target, bytes);
  }

  async move(destination: Entry): Promise<void> {
    nativeCall('move');
    const target = this.targetIn(destination);
    if (!this.exists || !device.disk.folders.has(posix.dirname(target))) throw codedError('ERR_UNABLE_TO_MOVE');
    device.disk.rename(this.path, target);
    this.uri = toFileUri(target);
  }
}

class FileSystemDirectory extends Entry {
  constructor(uri: string) {
    super(uri.replace(/\/?$/, '/'));
  }

  get exists(): boolean {
    return this.isContent ? this.content?.children !== undefined : device.disk.folders.has(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    nativeCall('createDirectory');
    const isPossible = this.exists ? idempotent : intermediates || device.disk.folders.has(posix.dirname(this.path));
    if (!isPossible) throw codedError('ERR_UNABLE_TO_CREATE');
    device.disk.makeFolders(this.path);
  }

  listAsRecords(): { uri: string; isDirectory: boolean }[] {
    nativeCall('list');
    if (this.content?.isUnreadable || this.uri.endsWith('.forbidden/')) throw new Error('Permission denied');
    if (isIos && !this.exists) throw new Error('The folder doesn’t exist.');
    const entries = this.isContent
      ? (this.content?.children ?? []).map((uri) => ({ uri, isDirectory: Boolean(device.content.get(uri)?.children) }))
      : device.disk
          .children(this.path)
          .map((path) => ({ uri: toFileUri(path), isDirectory: device.disk.folders.has(path) }));
    return entries.map(({ uri, isDirectory }) => ({ uri: isDirectory ? `${uri}/` : uri, isDirectory }));
  }

  info(): { files?: (string | null | undefined)[] } {
    return { files: this.content?.children?.map((uri) => device.content.get(uri)?.name) };
  }
}

const openPicker = createSystemPicker();

async function pickOrThrow() {
  const answer = await openPicker();
  if (answer === 'cancel') throw codedError(isIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED');
  return answer;
}

export default {
  FileSystemFile,
  FileSystemDirectory,
  get documentDirectory(): string {
    return `${toFileUri(documentRoot())}/`;
  },
  get availableDiskSpace(): number {
    nativeCall('availableDiskSpace');
    return device.disk.claimedFreeBytes ?? device.disk.freeBytes;
  },
  info(uri: string): { exists: boolean; isDirectory: boolean | null } {
    const isDirectory = device.disk.folders.has(pathOf(uri));
    const exists = isDirectory || device.disk.files.has(pathOf(uri));
    return { exists, isDirectory: exists ? isDirectory : null };
  },
  async pickDirectoryAsync(): Promise<{ uri: string }> {
    const answer = await pickOrThrow();
    if (Array.isArray(answer)) throw new Error('The test answered a folder picker with files');
    return { uri: offerFolder(answer.folder, answer.hasOpaqueIds) };
  },
  async pickFileAsync({ multipleFiles = false }): Promise<unknown> {
    const files = [await pickOrThrow()].flat().map((file) => offer(file as ContentEntry, 'picker'));
    return multipleFiles ? files : files[0];
  },
};
