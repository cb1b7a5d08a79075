import type { ObjectStore } from '../read/objectStore';
import { N } from '../syntax/names';
import { arrayOf, FileStream, Verbatim, type Dict, type Ref } from '../syntax/objects';
import { PDFNull, type PDFObject } from '../syntax/pdfLib';
import { print, type PrintHooks } from '../syntax/printer';
import type { PdfWriter } from './pdfWriter';

export interface CopyRules {
  /** References to these objects become null, unread. */
  excludes(number: number): boolean;
  /** What to write for an object that was reached, or undefined to have it wait for `resume`. */
  admit(number: number, object: PDFObject): PDFObject | undefined;
  rewrite(dict: Dict): PDFObject;
}

export const COPY_EVERYTHING: CopyRules = {
  excludes: () => false,
  admit: (_, object) => object,
  rewrite: (dict) => dict,
};

/** Copies whatever the printed objects refer to, and whatever that refers to, under new numbers. */
export class GraphCopier implements PrintHooks {
  /** Source objects that the rules asked to wait. */
  readonly waiting: number[] = [];
  private readonly numbers = new Map<number, number>();
  private queue: number[] = [];

  constructor(
    private readonly store: ObjectStore,
    private readonly writer: PdfWriter,
    private readonly rules: CopyRules,
  ) {}

  /** Gives a source object its number in the output. The caller writes it. */
  assign(number: number, outputNumber: number): void {
    this.numbers.set(number, outputNumber);
  }

  hasReached(number: number): boolean {
    return this.numbers.has(number);
  }

  ref({ number }: Ref): string {
    let outputNumber = this.numbers.get(number);
    if (outputNumber === undefined) {
      if (this.rules.excludes(number)) return 'null';
      this.numbers.set(number, (outputNumber = this.writer.reserve()));
      this.queue.push(number);
    }
    return `${outputNumber} 0 R`;
  }

  rewrite(dict: Dict): PDFObject {
    return this.rules.rewrite(dict);
  }

  /** A source value in the terms of the output, which stays valid once the source is closed. */
  translate(object: PDFObject): Verbatim {
    return new Verbatim(print(object, this));
  }

  resume(): void {
    this.queue = this.queue.concat(this.waiting.splice(0));
  }

  *drain(): Generator<void, void> {
    const { store, writer } = this;
    while (this.queue.length > 0) {
      const batch = this.queue;
      this.queue = [];
      for (let index = 0; index < batch.length; index++) {
        const number = batch[index];
        const found = store.resolve(store.get(number));
        const object = found ? this.rules.admit(number, found) : PDFNull;
        const outputNumber = this.numbers.get(number) as number;
        if (!object) this.waiting.push(number);
        else if (object instanceof FileStream) yield* this.copyStream(outputNumber, object);
        else writer.add(outputNumber, print(object, this));
        if (index % 4 === 0) yield;
      }
    }
  }

  copyStream(outputNumber: number, stream: FileStream): Generator<void, void> {
    const { store, writer } = this;
    let dict = stream.dict.with({ Length: undefined });
    const filters = store.oneOrMany(dict.get(N.Filter));
    if (store.name(filters[0]) === N.Crypt) {
      // It names a method in the source's encryption dictionary, which the output does not have.
      const parameters = store.oneOrMany(dict.get(N.DecodeParms));
      const rest = (items: PDFObject[]): PDFObject | undefined =>
        items.length > 1 ? arrayOf(items.slice(1)) : undefined;
      dict = dict.with({ Filter: rest(filters), DecodeParms: rest(parameters) });
    }
    return writer.addStream(outputNumber, print(dict, this, writer.seal), store.chunks(stream));
  }
}
