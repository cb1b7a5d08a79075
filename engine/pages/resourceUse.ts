import type { ObjectStore } from '../read/objectStore';
import { toBinary } from '../syntax/bytes';
import { N } from '../syntax/names';
import { FileStream, nameOf, type Dict } from '../syntax/objects';
import type { PDFName, PDFObject } from '../syntax/pdfLib';

/** For each kind of resource, the names that some content draws with. */
export type ResourceUse = Map<PDFName, Set<PDFName>>;

const KIND_OF_OPERATOR: Record<string, PDFName> = {
  Do: N.XObject,
  Tf: N.Font,
  gs: N.ExtGState,
  sh: N.Shading,
  scn: N.Pattern,
  SCN: N.Pattern,
  BDC: N.Properties,
  DP: N.Properties,
  cs: N.ColorSpace,
  CS: N.ColorSpace,
};

export const RESOURCE_KINDS = new Set(Object.values(KIND_OF_OPERATOR));

const BLANKS = '(?:[\\0\\t\\n\\f\\r ]|%[^\\r\\n]*)*';
const NAME_AND_OPERATOR = new RegExp(
  `/([^\\0\\t\\n\\f\\r ()<>[\\]{}/%]*)${BLANKS}(?:[-+.\\d]+${BLANKS})?(${Object.keys(KIND_OF_OPERATOR).join('|')})?`,
  'y',
);

function note(use: ResourceUse, kind: PDFName, name: PDFName): void {
  use.set(kind, (use.get(kind) ?? new Set<PDFName>()).add(name));
}

/** Looks only at names and the operator after each, so that neither strings nor inline images can hide a use. */
export function findUse(content: string): ResourceUse {
  const use: ResourceUse = new Map();
  let colourNamesLeft = 0;
  for (let slash = content.indexOf('/'); slash >= 0; slash = content.indexOf('/', slash + 1)) {
    NAME_AND_OPERATOR.lastIndex = slash;
    const match = NAME_AND_OPERATOR.exec(content) as RegExpExecArray;
    if (match[2]) note(use, KIND_OF_OPERATOR[match[2]], nameOf(match[1]));
    // An inline image names its colour space with no operator, either at once or after /Indexed.
    else if (colourNamesLeft-- > 0) note(use, N.ColorSpace, nameOf(match[1]));
    if (match[1] === 'CS' || match[1] === 'ColorSpace') colourNamesLeft = 2;
  }
  return use;
}

/** Finds what content draws with. Undefined means that it cannot be told. */
export class UseFinder {
  private readonly borrowedBy = new Map<number, ResourceUse | undefined>();

  constructor(private readonly store: ObjectStore) {}

  /** `isEnough` sees the use in each piece as it is decoded, and may end the search. */
  direct(content: FileStream[], isEnough?: (piece: ResourceUse) => boolean): ResourceUse | undefined {
    let isOver = false;
    const watcher = isEnough && ((part: Uint8Array): boolean => (isOver = isEnough(findUse(toBinary(part)))));
    const parts: Uint8Array[] = [];
    for (const stream of content) {
      const { bytes, isWhole } = this.store.decode(stream, watcher);
      if (isOver || (!isWhole && bytes.length === 0)) return undefined;
      parts.push(bytes);
    }
    // Read as one, since an operator may stand in the stream after its operand.
    return findUse(parts.map(toBinary).join('\n'));
  }

  /** Adds what the forms, patterns and glyphs in `use` take from `resources`, having none of their own by that name. */
  addBorrowed(use: ResourceUse, resources: Dict, depth = 0): ResourceUse | undefined {
    const { store } = this;
    const pending = [...use].flatMap(([kind, names]) => [...names].map((name) => [kind, name] as const));
    for (const [kind, name] of pending) {
      const borrowed = this.borrowedByResource(kind, store.dict(resources.get(kind))?.get(name), depth);
      if (!borrowed) return undefined;
      borrowed.forEach((names, borrowedKind) => {
        for (const borrowedName of names) {
          if (use.get(borrowedKind)?.has(borrowedName)) continue;
          note(use, borrowedKind, borrowedName);
          pending.push([borrowedKind, borrowedName]);
        }
      });
    }
    return use;
  }

  glyphsOf(font: Dict): FileStream[] {
    const glyphs = this.store.dict(font.get(N.CharProcs))?.values() ?? [];
    return glyphs.flatMap((glyph) => this.store.stream(glyph) ?? []);
  }

  private borrowedByResource(kind: PDFName, entry: PDFObject | undefined, depth: number): ResourceUse | undefined {
    const { store } = this;
    const mask = kind === N.ExtGState ? store.dict(store.dict(entry)?.get(N.SMask))?.get(N.G) : undefined;
    const resource = store.resolve(mask ?? entry);
    const dict = resource instanceof FileStream ? resource.dict : store.dict(resource);
    const borrowed: ResourceUse = new Map();
    if (!dict || depth > 32) return borrowed;
    const colourSpace = store.name(dict.get(N.ColorSpace));
    if (colourSpace) note(borrowed, N.ColorSpace, colourSpace);
    const isDrawing =
      resource instanceof FileStream && (dict.has(N.BBox) || store.name(dict.get(N.Subtype)) === N.Form);
    const content = isDrawing && kind !== N.Shading ? [resource] : this.glyphsOf(dict);
    if (content.length === 0) return borrowed;

    const key = content[0].number;
    if (this.borrowedBy.has(key)) return this.borrowedBy.get(key);
    // Entered before the search, so that a form that draws itself ends it.
    this.borrowedBy.set(key, borrowed);
    const own = store.dict(dict.get(N.Resources));
    const direct = this.direct(content);
    const use = direct && own ? this.addBorrowed(direct, own, depth + 1) : direct;
    use?.forEach((names, usedKind) => {
      const defined = store.dict(own?.get(usedKind));
      for (const name of names) if (!defined?.has(name)) note(borrowed, usedKind, name);
    });
    this.borrowedBy.set(key, use && borrowed);
    return use && borrowed;
  }
}
