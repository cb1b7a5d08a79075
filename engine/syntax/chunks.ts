/** Data of a known length, handed over a part at a time. */
export interface Chunks {
  length: number;
  next(): Uint8Array | undefined;
}

export type ReadRange = (start: number, end: number) => Uint8Array;

export function chunksOf(length: number, chunkBytes: number, read: ReadRange): Chunks {
  let position = 0;
  return {
    length,
    next: () => (position < length ? read(position, (position = Math.min(length, position + chunkBytes))) : undefined),
  };
}

export const wholeChunk = (bytes: Uint8Array): Chunks => chunksOf(bytes.length, bytes.length, () => bytes);
