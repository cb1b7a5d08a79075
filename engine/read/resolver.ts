import { Dict, FileStream, NumberList, Ref } from '../syntax/objects';
import { itemsOfNumberList } from '../syntax/parser';
import { PDFArray, PDFName, PDFNull, PDFNumber, type PDFObject } from '../syntax/pdfLib';

type Entry = PDFObject | undefined;

const LONGEST_CHAIN = 32;

/** Reads entries by the type they should have. One of another type counts as absent. This base follows no references. */
export class Resolver {
  get(_number: number): Entry {
    return undefined;
  }

  resolve(entry: Entry): Entry {
    let value = entry;
    for (let hops = 0; value instanceof Ref; hops++) value = hops < LONGEST_CHAIN ? this.get(value.number) : undefined;
    return value === PDFNull ? undefined : value;
  }

  dict(entry: Entry): Dict | undefined {
    const value = this.resolve(entry);
    return value instanceof Dict ? value : undefined;
  }

  stream(entry: Entry): FileStream | undefined {
    const value = this.resolve(entry);
    return value instanceof FileStream ? value : undefined;
  }

  name(entry: Entry): PDFName | undefined {
    const value = this.resolve(entry);
    return value instanceof PDFName ? value : undefined;
  }

  number(entry: Entry): number | undefined {
    const value = this.resolve(entry);
    return value instanceof PDFNumber ? value.asNumber() : undefined;
  }

  array(entry: Entry): PDFObject[] | undefined {
    const value = this.resolve(entry);
    if (value instanceof PDFArray) return value.asArray();
    return value instanceof NumberList ? itemsOfNumberList(value) : undefined;
  }

  items(entry: Entry): PDFObject[] {
    return this.array(entry) ?? [];
  }

  /** For the many entries that hold either one value or an array of them. */
  oneOrMany(entry: Entry): PDFObject[] {
    return entry ? (this.array(entry) ?? [entry]) : [];
  }
}
