const CODE_LENGTH_ORDER = [16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15];
const FIXED_LITERALS = Array.from({ length: 288 }, (_, code) => (code < 144 || code > 279 ? 8 : code < 256 ? 9 : 7));
const FIXED_DISTANCES = new Array<number>(30).fill(5);

interface Code {
  /** How many symbols have each code length. */
  counts: number[];
  symbols: number[];
}

function codeFor(lengths: number[]): Code {
  const counts = new Array<number>(16).fill(0);
  const symbols = lengths.map((_, symbol) => symbol).filter((symbol) => lengths[symbol] > 0);
  for (const symbol of symbols) counts[lengths[symbol]]++;
  return { counts, symbols: symbols.sort((a, b) => lengths[a] - lengths[b] || a - b) };
}

/**
 * Whether Deflate data expands past `limit`. Inflating that much to find out takes over ten seconds without a JIT;
 * adding up the lengths of its copies takes a fraction of one, and no memory.
 */
export function inflatesPast(data: Uint8Array, limit: number): boolean {
  const end = data.length * 8;
  let position = 0;
  let size = 0;

  const take = (count: number): number => {
    const byte = position >>> 3;
    const window = (data[byte] | (data[byte + 1] << 8) | (data[byte + 2] << 16)) >> (position & 7);
    position += count;
    return window & ((1 << count) - 1);
  };
  const decode = ({ counts, symbols }: Code): number => {
    for (let length = 1, code = 0, first = 0, index = 0; length < 16; length++) {
      code |= (data[position >>> 3] >> (position++ & 7)) & 1;
      if (code - first < counts[length]) return symbols[index + code - first];
      index += counts[length];
      first = (first + counts[length]) << 1;
      code <<= 1;
    }
    position = end;
    return 0;
  };
  const readCodes = (): [Code, Code] => {
    const literalCount = take(5) + 257;
    const total = literalCount + take(5) + 1;
    const lengthsOfLengths = new Array<number>(19).fill(0);
    for (const symbol of CODE_LENGTH_ORDER.slice(0, take(4) + 4)) lengthsOfLengths[symbol] = take(3);
    const lengthCode = codeFor(lengthsOfLengths);
    const lengths: number[] = [];
    while (lengths.length < total) {
      const symbol = decode(lengthCode);
      const value = symbol < 16 ? symbol : symbol === 16 ? lengths[lengths.length - 1] : 0;
      const times = symbol < 16 ? 1 : symbol === 16 ? 3 + take(2) : symbol === 17 ? 3 + take(3) : 11 + take(7);
      for (let repeat = 0; repeat < times; repeat++) lengths.push(value);
    }
    return [codeFor(lengths.slice(0, literalCount)), codeFor(lengths.slice(literalCount))];
  };

  for (let isLast = 0; !isLast && position < end && size <= limit;) {
    isLast = take(1);
    const kind = take(2);
    if (kind === 0) {
      position += -position & 7;
      const stored = take(16);
      position += 16 + stored * 8;
      size += stored;
      continue;
    }
    const [literals, distances] = kind === 1 ? [codeFor(FIXED_LITERALS), codeFor(FIXED_DISTANCES)] : readCodes();
    for (let symbol = decode(literals); symbol !== 256 && position < end && size <= limit; symbol = decode(literals)) {
      if (symbol < 256) {
        size++;
        continue;
      }
      const extra = (symbol - 261) >> 2;
      if (symbol === 285) size += 258;
      else size += extra < 1 ? symbol - 254 : ((4 + ((symbol - 261) & 3)) << extra) + 3 + take(extra);
      const distance = decode(distances);
      if (distance > 3) position += (distance >> 1) - 1;
    }
  }
  return size > limit;
}
