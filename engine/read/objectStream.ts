import { toBinary } from '../syntax/bytes';
import { Parser } from '../syntax/parser';
import type { PDFObject } from '../syntax/pdfLib';

/** The decoded data of an object stream. Its objects are parsed one at a time. */
export class ObjectStream {
  readonly numbers: number[] = [];
  private readonly starts: number[] = [];

  constructor(
    readonly bytes: Uint8Array,
    first: number,
    count: number,
  ) {
    const header = toBinary(bytes.subarray(0, first)).match(/\d+/g) ?? [];
    for (let pair = 0, end = Math.min(header.length - 1, count * 2); pair < end; pair += 2) {
      const start = first + +header[pair + 1];
      if (start >= bytes.length) continue;
      this.numbers.push(+header[pair]);
      this.starts.push(start);
    }
  }

  parse(number: number, likelyIndex: number): PDFObject | undefined {
    const index = this.numbers[likelyIndex] === number ? likelyIndex : this.numbers.lastIndexOf(number);
    if (index < 0) return undefined;
    const start = this.starts[index];
    const next = this.starts[index + 1];
    const parser = new Parser(this.bytes.subarray(start, next > start ? next : undefined));
    const value = parser.value();
    return parser.ranOut ? undefined : value;
  }
}
