import { PdfError } from '../errors';
import { MAX_NESTING } from '../limits';
import { toBinary } from './bytes';
import { CLASS_OF, DIGIT, endOfLiteral, endOfWord, LETTER, NUMERIC, skipBlanks, SPACE } from './characters';
import { Dict, emptyArray, nameOf, NumberList, Ref, remembering } from './objects';
import { PDFBool, PDFHexString, PDFName, PDFNull, PDFNumber, PDFString, type PDFObject } from './pdfLib';

/** Like desktop readers, takes "--5" as -5, "1.2.3" as 1.2 and "." as 0. */
const numberOf = remembering((spelling) => {
  const value = parseFloat(spelling.replace(/^[-+]+(?=[-+])/, ''));
  return PDFNumber.of(Number.isFinite(value) ? value : 0);
});

const KEYWORDS = new Map<string, PDFObject>([
  ['true', PDFBool.True],
  ['false', PDFBool.False],
  ['null', PDFNull],
]);

/** Turns bytes into pdf-lib objects, passing over stray tokens. */
export class Parser {
  position = 0;
  /** The bytes ended inside a value. */
  ranOut = false;
  readonly text: string;
  /** A keyword that ends the whole object came before the closing bracket. */
  private objectEnded = false;

  constructor(
    private readonly bytes: Uint8Array,
    private readonly decryptString?: (string: PDFObject) => PDFObject,
  ) {
    this.text = toBinary(bytes);
  }

  /** The next value, or undefined at a closing bracket or the end of the object. */
  value(depth = 0): PDFObject | undefined {
    const { bytes } = this;
    for (;;) {
      let start = this.position;
      let byte = bytes[start];
      if (byte === 0x20) byte = bytes[++start];
      if (byte <= 0x25 /* % */) byte = bytes[(start = skipBlanks(bytes, start))];

      if (byte === 0x2f /* / */) {
        return nameOf(this.text.slice(start + 1, (this.position = endOfWord(bytes, start + 1))));
      }
      const kind = CLASS_OF[byte];
      if (kind === DIGIT || kind === NUMERIC) return this.numberOrRef(start);
      if (byte === 0x5b /* [ */) return this.array(start, depth + 1);
      if (byte === 0x3c /* < */) return bytes[start + 1] === 0x3c ? this.dict(start, depth + 1) : this.hex(start);
      if (byte === 0x28 /* ( */) return this.literal(start);
      this.position = start;
      if (byte === 0x5d /* ] */ || byte === 0x3e /* > */) return undefined;
      if (byte === undefined) return this.runOut();

      const end = kind === LETTER ? endOfWord(bytes, start) : start + 1;
      const word = this.text.slice(start, end);
      if (word === 'endobj' || word === 'stream') {
        this.objectEnded = true;
        return undefined;
      }
      this.position = end;
      // Some writers leave no space before "endobj".
      const keyword = KEYWORDS.get(word.endsWith('endobj') ? word.slice(0, -6) : word);
      if (keyword) return keyword;
    }
  }

  private runOut(): undefined {
    this.ranOut = this.objectEnded = true;
    this.position = this.bytes.length;
    return undefined;
  }

  private numberOrRef(start: number): PDFObject {
    const { bytes } = this;
    let index = start;
    let kind = CLASS_OF[bytes[index]];
    while (kind === DIGIT) kind = CLASS_OF[bytes[++index]];
    if (kind === SPACE) {
      let ahead = index + 1;
      while (CLASS_OF[bytes[ahead]] === SPACE) ahead++;
      const generationStart = ahead;
      while (CLASS_OF[bytes[ahead]] === DIGIT) ahead++;
      if (ahead > generationStart) {
        while (CLASS_OF[bytes[ahead]] === SPACE) ahead++;
        if (bytes[ahead] === 0x52 /* R */) {
          this.position = ahead + 1;
          return new Ref(+this.text.slice(start, index));
        }
      }
    }
    while (kind === DIGIT || kind === NUMERIC) kind = CLASS_OF[bytes[++index]];
    this.position = index;
    return numberOf(this.text.slice(start, index));
  }

  private array(start: number, depth: number): PDFObject | undefined {
    if (depth > MAX_NESTING) throw new PdfError('too-deep');
    const { bytes } = this;
    let index = start + 1;
    let kind = CLASS_OF[bytes[index]];
    while (kind === DIGIT || kind === SPACE || kind === NUMERIC) kind = CLASS_OF[bytes[++index]];
    if (index >= bytes.length) return this.runOut();
    if (bytes[index] === 0x5d /* ] */) return new NumberList(this.text.slice(start, (this.position = index + 1)));

    this.position = start + 1;
    const array = emptyArray();
    for (let item = this.value(depth); item; item = this.value(depth)) array.push(item);
    if (bytes[this.position] === 0x5d) this.position++;
    return array;
  }

  private dict(start: number, depth: number): Dict {
    if (depth > MAX_NESTING) throw new PdfError('too-deep');
    const { bytes } = this;
    const map = new Map<PDFName, PDFObject>();
    this.position = start + 2;
    for (;;) {
      const key = this.value(depth);
      if (key instanceof PDFName) {
        const value = this.value(depth);
        if (value && value !== PDFNull) map.set(key, value);
      } else if (!key) {
        if (this.objectEnded) break;
        if (bytes[this.position++] !== 0x3e /* > */) continue;
        if (bytes[this.position] === 0x3e) this.position++;
        break;
      }
    }
    return new Dict(map);
  }

  private literal(start: number): PDFObject | undefined {
    const end = endOfLiteral(this.bytes, start);
    if (end < 0) return this.runOut();
    this.position = end;
    const string = PDFString.of(this.text.slice(start + 1, end - 1));
    return this.decryptString ? this.decryptString(string) : string;
  }

  private hex(start: number): PDFObject | undefined {
    const end = this.text.indexOf('>', start);
    if (end < 0) return this.runOut();
    this.position = end + 1;
    const string = PDFHexString.of(this.text.slice(start + 1, end).replace(/[^\da-fA-F]+/g, ''));
    return this.decryptString ? this.decryptString(string) : string;
  }
}

export function itemsOfNumberList({ text }: NumberList): PDFObject[] {
  return (text.match(/[-+.\d]+/g) ?? []).map(numberOf);
}
