import { PdfError } from '../errors';
import type { ObjectStore } from '../read/objectStore';
import type { OpenPdf, PdfBody } from '../read/openPdf';
import { isPage, listPages, type PageSlot } from '../read/pageTree';
import { N } from '../syntax/names';
import type { Dict } from '../syntax/objects';
import { Destinations } from './destinations';
import { readFieldTree, type FieldTree } from './fieldTree';
import { readNameTree } from './nameTree';
import { readOutline, type SourceOutline } from './outline';
import { countListings, type Listings } from './resourcePruner';
import { UseFinder } from './resourceUse';

/** What is read once from an input, however many outputs draw on it. */
export interface PageSource {
  pdf: OpenPdf;
  store: ObjectStore;
  catalog: Dict;
  slots: PageSlot[];
  destinations: Destinations;
  outline: SourceOutline;
  fields: FieldTree;
  useFinder: UseFinder;
  /** Undefined when the job wants too few pages to be worth reading all. */
  listings(): Generator<void, Listings | undefined>;
}

/** `wanted` holds the indexes of the only pages that will be copied, where that is known. */
export function* readPageSource(pdf: OpenPdf, body: PdfBody, wanted?: number[]): Generator<void, PageSource> {
  const { store } = pdf;
  const { catalog } = body;
  const wantsFew = wanted !== undefined && wanted.length * 4 < body.pageCount;
  let slots = yield* listPages(store, body.pageTree, wantsFew);
  if (wantsFew && !wanted.every((index) => slots[index] && isPage(store, slots[index]))) {
    slots = yield* listPages(store, body.pageTree);
  }
  if (wanted?.some((index) => !slots[index])) throw new PdfError('page-out-of-range');

  const destinations = new Destinations(store, catalog, slots, yield* readNameTree(store, catalog, N.Dests));
  let listings: Listings | undefined;
  return {
    pdf,
    store,
    catalog,
    slots,
    destinations,
    outline: yield* readOutline(store, catalog, destinations),
    fields: yield* readFieldTree(store, catalog),
    useFinder: new UseFinder(store),
    *listings() {
      return wantsFew ? undefined : (listings ??= yield* countListings(store, slots));
    },
  };
}
