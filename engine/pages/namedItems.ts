import { arrayOf, dictOf, type Dict } from '../syntax/objects';
import type { PDFObject } from '../syntax/pdfLib';
import { binaryOf, stringOf, textOf, textString } from '../syntax/strings';
import type { GraphCopier } from '../write/graphCopier';
import { NameClaims } from './nameClaims';

/** Gathers one name tree, such as the attachments, from every source. */
export class NamedItems {
  private readonly names = new NameClaims((name, copy) => name.replace(/(\.\w+)?$/, ` (${copy})$1`));
  private readonly items: [string, PDFObject][] = [];

  add(entries: [string, PDFObject][], copier: GraphCopier): void {
    for (const [key, value] of entries) {
      const name = textOf(stringOf(key)) ?? '';
      const newName = this.names.claim([name]).get(name);
      this.items.push([newName === undefined ? key : (binaryOf(textString(newName)) ?? ''), copier.translate(value)]);
    }
  }

  finish(): Dict | undefined {
    if (this.items.length === 0) return undefined;
    this.items.sort(([a], [b]) => (a < b ? -1 : 1));
    return dictOf({ Names: arrayOf(this.items.flatMap(([key, value]) => [stringOf(key), value])) });
  }
}
