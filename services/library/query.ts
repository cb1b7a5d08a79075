import { RECENT_OUTPUT_COUNT } from '@/constants/limits';

import { compareKeys, foldForSearch, isStoredFormOf, naturalKey, stemKey } from '../names';
import type { SortBy } from '../settings';
import type { PdfDocument } from './document';

export type OriginFilter = 'all' | PdfDocument['origin'];

export interface LibraryQuery {
  search?: string;
  origin?: OriginFilter;
  /** Without it, the order is kept. */
  sortBy?: SortBy;
}

/** Documents never change in place, so a key is worked out once for each. */
function cachedKey(keyOf: (name: string) => string): (document: PdfDocument) => string {
  const keys = new WeakMap<PdfDocument, string>();
  return (document) => {
    let key = keys.get(document);
    if (key === undefined) keys.set(document, (key = keyOf(document.name)));
    return key;
  };
}

const stemKeyOf = cachedKey(stemKey);
const searchKeyOf = cachedKey(foldForSearch);
const sortKeyOf = cachedKey(naturalKey);

type Order = (first: PdfDocument, second: PdfDocument) => number;

const byName: Order = (a, b) => compareKeys(sortKeyOf(a), sortKeyOf(b)) || compareKeys(a.name, b.name);
const ORDERS: Record<SortBy, Order> = {
  name: byName,
  date: (a, b) => compareKeys(b.createdAt, a.createdAt) || byName(a, b),
  size: (a, b) => b.sizeBytes - a.sizeBytes || byName(a, b),
};

/** Every word of the search must occur in the name, whatever its case and accents. Newest and largest come first. */
export function queryDocuments(documents: readonly PdfDocument[], query: LibraryQuery): PdfDocument[] {
  const { search = '', origin = 'all', sortBy } = query;
  const words = foldForSearch(search)
    .replace(/\.pdf\s*$/, '')
    .split(/\s+/)
    .filter(Boolean);
  const found = documents
    .filter((document) => origin === 'all' || document.origin === origin)
    .filter((document) => words.every((word) => searchKeyOf(document).includes(word)));
  return sortBy ? found.sort(ORDERS[sortBy]) : found;
}

/** The Documents that a file of this name and size could be a repeat of. */
export function possibleRepeats(documents: readonly PdfDocument[], name: string, size: number): PdfDocument[] {
  const stem = stemKey(name);
  return documents.filter(
    (each) => each.sizeBytes === size && stemKeyOf(each) === stem && isStoredFormOf(each.name, name),
  );
}

export function recentOutputs(documents: readonly PdfDocument[]): PdfDocument[] {
  return queryDocuments(documents, { origin: 'output', sortBy: 'date' }).slice(0, RECENT_OUTPUT_COUNT);
}
