import { PDFArray, PDFContext, PDFDict, PDFName, PDFObject } from './pdfLib';

/** pdf-lib's containers want a context. Nothing is ever registered in this one. */
const context = PDFContext.create();

/** A reference into a source file. Stands in for PDFRef, whose pool is never freed. */
export class Ref extends PDFObject {
  constructor(readonly number: number) {
    super();
  }

  override toString(): string {
    return `${this.number} 0 R`;
  }
}

/** Syntax that is written as it stands. */
export class Verbatim extends PDFObject {
  constructor(readonly text: string) {
    super();
  }

  override toString(): string {
    return this.text;
  }
}

/** An array of numbers only. Most are boxes and widths that are copied unread. */
export class NumberList extends Verbatim {}

export type DictChanges = Record<string, PDFObject | undefined>;

/** Parsed objects are cached and shared, so they are never changed in place. */
export class Dict extends PDFDict {
  constructor(readonly map: Map<PDFName, PDFObject> = new Map()) {
    super(map, context);
  }

  /** A copy with these keys set or, where undefined, removed. */
  with(changes: DictChanges): Dict {
    const map = new Map(this.map);
    for (const key in changes) {
      const value = changes[key];
      if (value) map.set(nameOf(key), value);
      else map.delete(nameOf(key));
    }
    return new Dict(map);
  }
}

/** A stream whose data stays in the file until it is asked for. */
export class FileStream extends PDFObject {
  constructor(
    readonly dict: Dict,
    readonly start: number,
    readonly number: number,
    readonly generation: number,
  ) {
    super();
  }
}

export const dictOf = (entries: DictChanges): Dict => new Dict().with(entries);

export const emptyArray = (): PDFArray => PDFArray.withContext(context);

export function arrayOf(items: Iterable<PDFObject>): PDFArray {
  const array = emptyArray();
  for (const item of items) array.push(item);
  return array;
}

/** Notes a reference in `seen`, so that a walk ends even where a file's trees have loops. */
export const isFirstVisit = (entry: PDFObject | undefined, seen: Set<number>): boolean =>
  !(entry instanceof Ref) || seen.size < seen.add(entry.number).size;

/** A reference to an object of the output. */
export const outputRef = (number: number): Verbatim => new Verbatim(`${number} 0 R`);

/** Wraps a conversion with a bounded memory of its results. */
export function remembering<Value>(convert: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size > 4096) known.clear();
      known.set(text, (value = convert(text)));
    }
    return value;
  };
}

/** The name for its spelling in a file. PDFName.of is slow, and reads only upper-case escapes. */
export const nameOf = remembering((spelling) =>
  PDFName.of(spelling.includes('#') ? spelling.replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()) : spelling),
);
