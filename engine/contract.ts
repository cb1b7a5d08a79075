/** Random access to one file. Calls are synchronous, since a promise for each object would dominate the time. */
export interface ByteSource {
  readonly size: number;
  /** Returns fewer bytes only at the end of the file. The engine may keep the array. */
  read(position: number, length: number): Uint8Array;
  close(): void;
}

export interface ByteSink {
  /** Must be done with `bytes`, often a view of a reused buffer, on return. Throws PdfError('no-space') when full. */
  write(bytes: Uint8Array): void;
  close(): void;
}

/** Paths mean whatever the platform wants; the engine only hands them back. */
export interface EngineFiles {
  openSource(path: string): Promise<ByteSource>;
  /** Creates the file, or empties it. */
  openSink(path: string): Promise<ByteSink>;
  /** A missing file is not an error. */
  remove(path: string): Promise<void>;
}

export type DigestName = 'md5' | 'sha256' | 'sha384' | 'sha512';

/** Primitives only. Keys are 16 or 32 bytes, data is whole 16-byte blocks, and nothing is padded. */
export interface Cipher {
  digest(name: DigestName, data: Uint8Array): Uint8Array;
  encryptCbc(key: Uint8Array, iv: Uint8Array, data: Uint8Array): Uint8Array;
  decryptCbc(key: Uint8Array, iv: Uint8Array, data: Uint8Array): Uint8Array;
  randomBytes(length: number): Uint8Array;
}

export interface EngineHost {
  files: EngineFiles;
  cipher: Cipher;
  /** The bytes of the TrueType font for text pages. */
  loadFont(): Promise<Uint8Array>;
  /** Resolves once the host has handled waiting touches or messages. */
  pause(): Promise<void>;
}

export interface PdfInput {
  path: string;
  password?: string;
}

export interface RunOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: { readonly aborted: boolean };
}

export interface PdfFacts {
  /** Null when the file hides it until the password is given. */
  pageCount: number | null;
  isEncrypted: boolean;
  /** False for a file that is only restricted, and once the right password is given. */
  needsPassword: boolean;
}

export interface WrittenPdf {
  path: string;
  pageCount: number;
  sizeBytes: number;
}

export interface PagePart {
  path: string;
  /** Numbered from 1, in output order. */
  pages: number[];
}

export interface TextPdfDraft {
  title: string;
  body: string;
  pageSize: 'A4' | 'Letter';
  fontSize: number;
}

/** Every method rejects with a PdfError only, and a call that fails or is cancelled leaves none of its outputs. */
export interface PdfEngine {
  /** The import check. A locked file with no password is a success; a wrong password is not. */
  inspect(input: PdfInput, options?: RunOptions): Promise<PdfFacts>;
  merge(inputs: PdfInput[], path: string, options?: RunOptions): Promise<WrittenPdf>;
  /** Split and extract: one output for each part. */
  pickPages(input: PdfInput, parts: PagePart[], options?: RunOptions): Promise<WrittenPdf[]>;
  /** Unlike pickPages, keeps the title and the attachments. `pages` are the ones to remove. */
  deletePages(input: PdfInput, pages: number[], path: string, options?: RunOptions): Promise<WrittenPdf>;
  /** The characters of `text` that the font cannot draw, each once. */
  findMissingCharacters(text: string): Promise<string[]>;
  createText(draft: TextPdfDraft, path: string, options?: RunOptions): Promise<WrittenPdf>;
  encrypt(input: PdfInput, newPassword: string, path: string, options?: RunOptions): Promise<WrittenPdf>;
  /** Unlock. A file that opens with no password takes its owner password. */
  decrypt(input: PdfInput, path: string, options?: RunOptions): Promise<WrittenPdf>;
  /** A scratch copy for renderers that take no password. Anything that opens the file will do. */
  copyForViewing(input: PdfInput, path: string, options?: RunOptions): Promise<WrittenPdf>;
}
