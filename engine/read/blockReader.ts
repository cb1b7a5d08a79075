import type { ByteSource } from '../contract';
import { fromBinary, joinBytes, toBinary } from '../syntax/bytes';

export type ReadableBytes = Omit<ByteSource, 'close'>;

const BLOCK_BYTES = 16 * 1024;
const CACHED_BLOCKS = 64;

/** Serves many small reads from few large ones. */
export class BlockReader {
  readonly size: number;
  private readonly blocks = new Map<number, Uint8Array>();

  constructor(private readonly source: ReadableBytes) {
    this.size = source.size;
  }

  /** Up to `length` bytes, which the caller must not change. */
  read(position: number, length: number): Uint8Array {
    const end = Math.min(position + length, this.size);
    if (position < 0 || !(end > position)) return new Uint8Array(0);
    if (end - position > BLOCK_BYTES) return this.source.read(position, end - position);
    const index = Math.floor(position / BLOCK_BYTES);
    const start = index * BLOCK_BYTES;
    const head = this.block(index).subarray(position - start, end - start);
    const rest = end - start - BLOCK_BYTES;
    return rest > 0 ? joinBytes(head, this.block(index + 1).subarray(0, rest)) : head;
  }

  text(position: number, length: number): string {
    return toBinary(this.read(position, length));
  }

  /** Where `word` first starts in [from, to), or -1. */
  find(word: string, from: number, to = this.size): number {
    const wanted = fromBinary(word);
    const last = wanted.length - 1;
    // Most searches end within a few bytes; the rest cross whole images.
    for (let start = from, step = 512; start < Math.min(to, this.size); start += step, step = BLOCK_BYTES * 8) {
      const bytes = this.read(start, Math.min(step, to - start) + last);
      for (let hit = bytes.indexOf(wanted[last], last); hit >= 0; hit = bytes.indexOf(wanted[last], hit + 1)) {
        let matched = 1;
        while (matched <= last && bytes[hit - matched] === wanted[last - matched]) matched++;
        if (matched > last) return start + hit - last;
      }
    }
    return -1;
  }

  private block(index: number): Uint8Array {
    let block = this.blocks.get(index);
    if (!block) {
      if (this.blocks.size >= CACHED_BLOCKS) this.blocks.delete(this.blocks.keys().next().value as number);
      const start = index * BLOCK_BYTES;
      this.blocks.set(index, (block = this.source.read(start, Math.min(BLOCK_BYTES, this.size - start))));
    }
    return block;
  }
}
