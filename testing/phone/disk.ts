import { posix } from 'node:path';

const PATH_MAX = 4096;
const NAME_MAX = 255;

/** A file system in memory, with the limits of a phone's. Paths are absolute. */
export class Disk {
  readonly files = new Map<string, { bytes: Uint8Array; modifiedAt: number }>();
  readonly folders = new Set(['/']);
  /** Writes past this fail, whatever `claimedFreeBytes` says. */
  capacity = 64e9;
  claimedFreeBytes?: number;

  constructor(private readonly fullMessage: string) {}

  get freeBytes(): number {
    return [...this.files.values()].reduce((free, file) => free - file.bytes.length, this.capacity);
  }

  makeFolders(path: string): void {
    for (let folder = path; !this.folders.has(folder); folder = posix.dirname(folder)) this.folders.add(folder);
  }

  read(path: string): Uint8Array {
    const file = this.files.get(path);
    if (!file) throw new Error(`${path}: open failed: ENOENT (No such file or directory)`);
    return file.bytes;
  }

  /** When the disk fills, what fitted stays behind. */
  write(rawPath: string, bytes: Uint8Array): void {
    const isTooLong = rawPath.split('/').some((name) => Buffer.byteLength(name) > NAME_MAX);
    if (isTooLong || Buffer.byteLength(rawPath) >= PATH_MAX) throw new Error('ENAMETOOLONG (File name too long)');
    const path = posix.normalize(rawPath);
    if (!this.folders.has(posix.dirname(path))) throw new Error(`${path}: ENOENT (No such file or directory)`);
    const room = Math.max(0, this.freeBytes + (this.files.get(path)?.bytes.length ?? 0));
    this.files.set(path, { bytes: Uint8Array.from(bytes.subarray(0, room)), modifiedAt: Date.now() });
    if (bytes.length > room) throw new Error(this.fullMessage);
  }

  /** Puts a file there from outside the app. */
  place(path: string, bytes: Uint8Array): void {
    this.makeFolders(posix.dirname(path));
    this.files.set(path, { bytes, modifiedAt: Date.now() });
  }

  children(folder: string): string[] {
    return [...this.folders, ...this.files.keys()].filter((path) => path !== '/' && posix.dirname(path) === folder);
  }

  filesUnder(folder: string): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(`${folder}/`));
  }

  remove(root: string): void {
    for (const paths of [this.files, this.folders]) {
      for (const path of paths.keys()) if (path === root || path.startsWith(`${root}/`)) paths.delete(path);
    }
  }

  rename(from: string, to: string): void {
    const moved = (path: string) => to + path.slice(from.length);
    const isInside = (path: string) => path === from || path.startsWith(`${from}/`);
    for (const folder of [...this.folders].filter(isInside)) this.makeFolders(moved(folder));
    for (const [path, file] of [...this.files]) if (isInside(path)) this.files.set(moved(path), file);
    this.remove(from);
  }
}
