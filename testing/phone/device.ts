import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Disk } from './disk';

/** A file as another app or a cloud provider offers it. */
export interface OfferedFile {
  name: string | null;
  bytes: Uint8Array;
  /** The true size unless given. */
  claimedSize?: number | null;
  /** Android only: the provider streams it, so its descriptor has no size. */
  isPiped?: boolean;
  isUnreadable?: boolean;
}

/** Keys are paths below the folder. Null marks a subfolder that will not open. */
export type OfferedFolder = Record<string, Uint8Array | null>;

export type PickerAnswer =
  OfferedFile[] | { folder: OfferedFolder; hasOpaqueIds?: boolean } | 'cancel' | 'reject' | 'never';

export interface ContentEntry extends OfferedFile {
  /** For a folder: the URIs of its entries. */
  children?: string[];
}

const isIos = process.env.EXPO_OS === 'ios';

function freshState() {
  const container = isIos ? '/var/mobile/Containers/Data/Application/FIRST' : '/data/user/0/app.pagefold';
  const disk = new Disk(
    isIos
      ? 'The file couldn’t be saved because there isn’t enough space.'
      : 'java.io.IOException: write failed: ENOSPC (No space left on device)',
  );
  disk.makeFolders(`${container}/${isIos ? 'Documents' : 'files'}`);
  return {
    container,
    disk,
    /** AsyncStorage. */
    values: new Map<string, string>(),
    /** Android's content providers, by URI. */
    content: new Map<string, ContentEntry>(),
    /** What the next pickers answer. With none left, the user cancels. */
    pickerAnswers: [] as PickerAnswer[],
    pickersOpened: 0,
    canShare: true,
    shared: [] as { name: string; bytes: Uint8Array; mimeType?: string }[],
    excludedFromBackup: [] as string[],
    openHandles: 0,
    /** Called before each native call. It may throw, or call `kill`. */
    beforeCall: undefined as ((call: string) => void) | undefined,
    /** While set, native copies stop half way and wait for it. */
    copyGate: undefined as Promise<void> | undefined,
  };
}

type Device = ReturnType<typeof freshState> & { launch: number };

/** The phone outlives jest.resetModules(), which stands for a new launch of the app. */
export const device = ((globalThis as { testDevice?: Device }).testDevice ??= { ...freshState(), launch: 0 });

const ownLaunch = device.launch;

export function resetDevice(): void {
  Object.assign(device, freshState());
}

/** From now on, no call from the running app has any effect. */
export function kill(): void {
  device.launch++;
  device.openHandles = 0;
  device.beforeCall = undefined;
}

/** Every double calls this first. */
export function nativeCall(name: string): void {
  if (device.launch === ownLaunch) device.beforeCall?.(name);
  if (device.launch !== ownLaunch) throw new Error('The app was killed');
}

export const documentRoot = (): string => `${device.container}/${isIos ? 'Documents' : 'files'}`;

/** The files that the app has anywhere in its container, relative to its storage where they lie in it. */
export const appFiles = (): string[] =>
  device.disk.filesUnder(device.container).map((path) => path.replace(`${documentRoot()}/`, ''));

export const codedError = (code: string): Error => Object.assign(new Error(code), { code });

export const toFileUri = (path: string): string => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** One of testing/samples, as a provider would offer it. */
export function sample(file: string, overrides: Partial<OfferedFile> = {}): OfferedFile {
  return { name: file, bytes: new Uint8Array(readFileSync(join(__dirname, '../samples', file))), ...overrides };
}
