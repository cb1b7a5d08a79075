import type { Resolver } from '../read/resolver';
import { N } from '../syntax/names';
import { isFirstVisit, type Dict } from '../syntax/objects';
import type { PDFName, PDFObject } from '../syntax/pdfLib';
import { binaryOf } from '../syntax/strings';

/** Every entry of one of the catalog's name trees. Their order and /Limits are often wrong, so neither is used. */
export function* readNameTree(objects: Resolver, catalog: Dict, tree: PDFName): Generator<void, [string, PDFObject][]> {
  const entries: [string, PDFObject][] = [];
  const seen = new Set<number>();
  const nodes = [objects.dict(catalog.get(N.Names))?.get(tree)];
  for (const entry of nodes) {
    if (!isFirstVisit(entry, seen)) continue;
    const node = objects.dict(entry);
    const pairs = objects.items(node?.get(N.Names));
    for (let index = 0; index + 1 < pairs.length; index += 2) {
      const key = objects.resolve(pairs[index]);
      entries.push([binaryOf(key) ?? objects.name(key)?.decodeText() ?? '', pairs[index + 1]]);
    }
    for (const kid of objects.items(node?.get(N.Kids))) nodes.push(kid);
    yield;
  }
  return entries;
}
