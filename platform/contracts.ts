import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

// Every `path` here is relative to the app's storage, whose absolute location can change between launches.

export interface CopyOptions {
  signal: AbortSignal;
  onBytes(copied: number): void;
}

export interface CopiedFile {
  /** Some providers tell the name only while they are copied from. */
  name: string;
  size: number;
}

/** A file outside the app, from any way in. */
export interface IncomingFile {
  /** What the provider claims. It may be empty, or look like a path. */
  name: string;
  /** What the provider claims. It may be missing or wrong. */
  size: number | null;
  /** Where it lies below a chosen folder, such as "2024/March". Otherwise empty. */
  folder: string;
  /** Rejects with a PdfError, and then leaves nothing at `path`. */
  copyTo(path: string, options: CopyOptions): Promise<CopiedFile>;
  /** Removes the temporary copy that the system may have made. The file cannot be copied afterwards. */
  release(): Promise<void>;
}

export interface FolderContents {
  name: string;
  /** The PDFs in the folder and its subfolders, in no order. */
  files: IncomingFile[];
  /** Subfolders that would not open. */
  skippedFolders: number;
}

export interface Picker {
  /** Null when cancelled, and for the second tap of a double tap. */
  chooseFiles(multiple: boolean): Promise<IncomingFile[] | null>;
  chooseFolder(): Promise<FolderContents | null>;
}

export interface ArrivalListener {
  onFiles(files: IncomingFile[]): void;
  /** Browsers only: whether files are being held over the window. */
  onDragChange?(isDragging: boolean): void;
}

/** Files that come unasked: "Open with" on phones, a drop in browsers. Returns the way to stop listening. */
export type WatchArrivals = (listener: ArrivalListener) => () => void;

export interface StoredFileFacts {
  size: number;
  modifiedAt: number;
}

/** Methods reject with a PdfError: 'no-space' or 'storage-failed'. */
export interface FileStorage {
  /** Creates the folder if it is missing, and keeps it out of backups. */
  prepareFolder(path: string): Promise<void>;
  /** The names of a folder's entries. */
  list(path: string): Promise<string[]>;
  describe(path: string): Promise<StoredFileFacts>;
  /** Atomic. The target must not exist. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. A missing one is not an error. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  haveSameBytes(first: string, second: string, signal: AbortSignal): Promise<boolean>;
}

/** Browser tabs share one storage. On a phone there is only ever this instance. */
export interface Instances {
  /** Includes this one. */
  listLive(): Promise<string[]>;
  /** Runs `work` while no other exclusive work runs, in any instance. */
  runExclusively<T>(work: () => Promise<T>): Promise<T>;
  /** Reports values that other instances store. A null value was removed. */
  watchStoredValues(listener: (key: string, value: string | null) => void): void;
}

/** 'handed-over' covers a share sheet that was dismissed, which phones do not tell apart. */
export type ShareOutcome = 'handed-over' | 'downloaded' | 'unavailable';

/** Shares the file as "<name>.pdf". */
export type ShareStoredFile = (path: string, name: string) => Promise<ShareOutcome>;

export interface ViewerProps {
  path: string;
  password?: string;
  /** From VIEWER_ZOOM.min to .max. */
  zoom: number;
  /** The user pinched or double-tapped. */
  onZoomChange(zoom: number): void;
  /** Numbered from 1. Also called once the file has opened. */
  onPageChange?(page: number, pageCount: number): void;
  onError?(): void;
  style?: StyleProp<ViewStyle>;
}

/** One opened file that any number of thumbnails draw from. */
export type PageSource = { status: 'opening' } | { status: 'failed' } | { status: 'open'; path: string };

export interface ThumbnailBox {
  width: number;
  height: number;
}

export interface PageRenderer {
  /** Scrolls and zooms, and draws only nearby pages. Show one at a time. */
  Viewer: ComponentType<ViewerProps>;
  /** Keeps a file open for thumbnails until the caller unmounts. */
  usePageSource(path: string, password?: string): PageSource;
  /** A page, numbered from 1, centred in the box. Safe in recycled cells. Transparent until drawn. */
  PageThumbnail: ComponentType<ThumbnailBox & { source: PageSource; page: number }>;
  /** The first page of a file that needs no password. */
  CoverThumbnail: ComponentType<ThumbnailBox & { path: string }>;
}
