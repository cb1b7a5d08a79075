import { throwIfCancelled } from './errors';

/** Returns an array that starts at the start of its buffer. */
type BlockReader = (position: number, length: number) => Promise<Uint8Array>;

const BLOCK_BYTES = 512 * 1024;

/** Compares two files of one size without holding either. */
export async function compareBlocks(
  size: number,
  readFirst: BlockReader,
  readSecond: BlockReader,
  signal: AbortSignal,
): Promise<boolean> {
  for (let position = 0; position < size; position += BLOCK_BYTES) {
    throwIfCancelled(signal);
    const [first, second] = await Promise.all([readFirst(position, BLOCK_BYTES), readSecond(position, BLOCK_BYTES)]);
    if (!areEqual(first, second)) return false;
  }
  return true;
}

/** Four bytes at a time, since Hermes interprets every turn of the loop. */
function areEqual(first: Uint8Array, second: Uint8Array): boolean {
  if (first.length !== second.length) return false;
  const wholeWords = first.length >> 2;
  const firstWords = new Int32Array(first.buffer, 0, wholeWords);
  const secondWords = new Int32Array(second.buffer, 0, wholeWords);
  for (let index = 0; index < wholeWords; index++) if (firstWords[index] !== secondWords[index]) return false;
  for (let index = wholeWords * 4; index < first.length; index++) if (first[index] !== second[index]) return false;
  return true;
}
