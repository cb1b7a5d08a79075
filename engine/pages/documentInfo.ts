import { strFromU8 } from 'fflate';

import type { ObjectStore } from '../read/objectStore';
import { N } from '../syntax/names';
import { Dict } from '../syntax/objects';
import { textOf, textString } from '../syntax/strings';

const XMP_TITLE = /<dc:title\b[^>]*>(?:\s*<rdf:\w+\b[^>]*>)*([^<]+)/;
const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

const readEntity = (whole: string, name: string): string =>
  name[0] === '#'
    ? String.fromCodePoint(Math.min(0x10ffff, Number(`0${name.slice(1)}`) || 0xfffd))
    : (ENTITIES[name] ?? whole);

/** Title, author and the like. XMP is not copied, since it can hold pictures of pages; a title found only there is. */
export function readDocumentInfo(store: ObjectStore, trailer: Dict, catalog: Dict): Dict | undefined {
  const info = store.dict(trailer.get(N.Info));
  const xmp = store.stream(catalog.get(N.Metadata));
  if (!xmp || textOf(store.resolve(info?.get(N.Title)))) return info;
  const title = XMP_TITLE.exec(strFromU8(store.decode(xmp).bytes))?.[1].trim();
  return title ? (info ?? new Dict()).with({ Title: textString(title.replace(/&(#?\w+);/g, readEntity)) }) : info;
}
