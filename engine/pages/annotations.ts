import type { Resolver } from '../read/resolver';
import { N } from '../syntax/names';
import type { Dict } from '../syntax/objects';
import type { PDFObject } from '../syntax/pdfLib';
import type { PageSource } from './pageSource';

/** A page's annotations without the links to dropped pages. */
export function withoutDeadLinks(
  entries: PDFObject[],
  source: PageSource,
  keptPages: ReadonlyMap<number, number>,
  add: (dict: Dict) => PDFObject,
): PDFObject[] {
  const { store, destinations } = source;
  const kept: PDFObject[] = [];
  for (const entry of entries) {
    const annotation = store.dict(entry);
    if (!annotation) continue;
    const target =
      store.name(annotation.get(N.Subtype)) === N.Link ? destinations.targetOfOwner(annotation) : undefined;
    if (!target || keptPages.has(target.pageIndex) || store.dict(annotation.get(N.A))?.has(N.Next)) {
      kept.push(entry);
      continue;
    }
    // The frame that a link draws is part of the page's look, so it stays, leading nowhere.
    if (drawsFrame(store, annotation)) {
      kept.push(add(annotation.with({ A: undefined, Dest: undefined, PA: undefined, Contents: undefined })));
    }
  }
  return kept;
}

function drawsFrame(objects: Resolver, link: Dict): boolean {
  const style = objects.dict(link.get(N.BS));
  const width = style ? (objects.number(style.get(N.W)) ?? 1) : objects.number(objects.items(link.get(N.Border))[2]);
  return link.has(N.AP) || (width === undefined ? objects.items(link.get(N.C)).length > 0 : width > 0);
}
