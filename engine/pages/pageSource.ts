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
import { countListings, ResourcePruner, type Identity, type Listings } from './resourcePruner';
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
  /** Undefined when every page is kept. */
  prunerFor(kept: Set<number>): Generator<void, ResourcePruner | undefined>;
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
  const useFinder = new UseFinder(store);
  let onAllPages: Listings | undefined;

  /** Reads whichever pages are fewest: the dropped, the kept (all being read once for a whole split), or none. */
  function* findDroppedListings(kept: Set<number>): Generator<void, (identity: Identity) => boolean> {
    if (wantsFew) return () => true;
    if (kept.size * 2 > slots.length) {
      const onDropped = yield* countListings(
        store,
        slots.filter((_, index) => !kept.has(index)),
      );
      return (identity) => onDropped.has(identity);
    }
    const onAll = (onAllPages ??= yield* countListings(store, slots));
    const onKept = yield* countListings(
      store,
      [...kept].map((index) => slots[index]),
    );
    return (identity) => onAll.get(identity) !== onKept.get(identity);
  }

  return {
    pdf,
    store,
    catalog,
    slots,
    destinations,
    outline: yield* readOutline(store, catalog, destinations),
    fields: yield* readFieldTree(store, catalog),
    useFinder,
    *prunerFor(kept) {
      return kept.size < slots.length
        ? new ResourcePruner(store, useFinder, yield* findDroppedListings(kept))
        : undefined;
    },
  };
}
