import { PdfError } from '../errors';
import { N } from '../syntax/names';
import { Dict, FileStream, Ref } from '../syntax/objects';
import { PDFArray, type PDFObject } from '../syntax/pdfLib';
import { hasZlibHeader } from './filters';
import type { ObjectStore } from './objectStore';
import { inherited, type PageSlot } from './pageTree';
import type { ObjectTable } from './xref';

/**
 * Throws if a page has lost what it draws with. References to nothing are legal and common, so a gap counts only
 * where `formerTable`, the table that proved wrong, had listed the object, or where the file is cut.
 */
export function* checkPagesWhole(
  store: ObjectStore,
  slots: PageSlot[],
  formerTable: ObjectTable | undefined,
): Generator<void, void> {
  const seen = new Set<number>();
  const wasListed = (number: number): boolean => (formerTable?.locate(number)?.kind ?? 'free') !== 'free';

  for (const slot of slots) {
    const page = store.dict(slot.entry);
    if (!page) throw new PdfError('damaged');
    for (const part of store.oneOrMany(page.get(N.Contents))) {
      if (!(part instanceof Ref)) continue;
      if (store.get(part.number)) {
        checkReadable(store, store.stream(part));
        continue;
      }
      // Before a rebuild, an object that the table leaves out may yet be found.
      const isLost = store.scan ? !formerTable || wasListed(part.number) : !store.table.locate(part.number);
      if (isLost) throw new PdfError('damaged');
    }
    yield;
    if (!store.scan?.isCut) continue;

    const pending: (PDFObject | undefined)[] = [inherited(page, slot, N.Resources)];
    while (pending.length > 0) {
      const value = pending.pop();
      if (value instanceof Ref && !seen.has(value.number)) {
        seen.add(value.number);
        const target = store.get(value.number);
        if (!target) throw new PdfError('cut-short');
        pending.push(target);
        yield;
      } else if (value instanceof FileStream) pending.push(value.dict);
      else if (value instanceof Dict) value.map.forEach((entry) => pending.push(entry));
      else if (value instanceof PDFArray) value.asArray().forEach((item) => pending.push(item));
    }
  }
}

/** A locked file that was cut before its encryption data has all its pages, as noise. */
function checkReadable(store: ObjectStore, content: FileStream | undefined): void {
  if (!content || !store.scan || store.scan.trailer.has(N.Root) || store.isSealed) return;
  if (store.name(store.oneOrMany(content.dict.get(N.Filter))[0]) !== N.FlateDecode) return;
  const start = store.chunks(content).next();
  if (start && !hasZlibHeader(start)) throw new PdfError('damaged');
}
