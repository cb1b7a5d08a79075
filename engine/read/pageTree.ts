import { PdfError } from '../errors';
import { MAX_NESTING } from '../limits';
import { N } from '../syntax/names';
import { isFirstVisit, type Dict } from '../syntax/objects';
import type { PDFName, PDFObject } from '../syntax/pdfLib';
import type { Resolver } from './resolver';

/** A node of the page tree, with the way up to what it inherits. */
export interface Branch {
  dict: Dict;
  parent: Branch | undefined;
  depth: number;
}

export interface PageSlot {
  /** A reference, in all but a few broken files. */
  entry: PDFObject;
  parent: Branch | undefined;
}

/** Lists this long, with as many kids as pages, are taken as pages unread when only some of them are wanted. */
const LONG_LIST = 256;

type Kid = { kids: PDFObject[]; dict: Dict } | 'page' | 'lost';

function classify(objects: Resolver, entry: PDFObject | undefined): Kid {
  const dict = objects.dict(entry);
  if (!dict) return 'lost';
  const type = objects.name(dict.get(N.Type));
  const kids = objects.array(dict.get(N.Kids));
  if (kids && (type !== N.Page || !dict.has(N.Contents))) return { kids, dict };
  if (type === N.Page || dict.has(N.Contents)) return 'page';
  if (type === N.Pages) return dict.has(N.Kids) ? 'lost' : { kids: [], dict };
  return !type && (dict.has(N.MediaBox) || dict.has(N.Parent)) ? 'page' : 'lost';
}

export const isPage = (objects: Resolver, slot: PageSlot): boolean => classify(objects, slot.entry) === 'page';

function branchOf(dict: Dict, parent: Branch | undefined): Branch {
  const depth = (parent?.depth ?? 0) + 1;
  if (depth > MAX_NESTING) throw new PdfError('too-deep');
  return { dict, parent, depth };
}

export function inherited(page: Dict, slot: PageSlot, key: PDFName): PDFObject | undefined {
  let value = page.get(key);
  for (let branch = slot.parent; !value && branch; branch = branch.parent) value = branch.dict.get(key);
  return value;
}

/** Every page in order. Throws if the tree has lost some. */
export function* listPages(objects: Resolver, root: PDFObject, trustLongLists = false): Generator<void, PageSlot[]> {
  const slots: PageSlot[] = [];
  const stack: PageSlot[] = [{ entry: root, parent: undefined }];
  const seenBranches = new Set<number>();
  let lost = 0;
  for (let slot = stack.pop(); slot; slot = stack.pop()) {
    const kid = classify(objects, slot.entry);
    if (kid === 'page') slots.push(slot);
    else if (kid === 'lost') lost++;
    else if (isFirstVisit(slot.entry, seenBranches)) {
      const parent = branchOf(kid.dict, slot.parent);
      const { kids } = kid;
      if (trustLongLists && kids.length > LONG_LIST && kids.length === objects.number(kid.dict.get(N.Count))) {
        for (const entry of kids) slots.push({ entry, parent });
      } else {
        for (let index = kids.length - 1; index >= 0; index--) stack.push({ entry: kids[index], parent });
      }
    }
    yield;
  }
  const declared = objects.number(objects.dict(root)?.get(N.Count));
  // A stray entry that the count leaves out was never a page.
  if (lost > 0 && (declared === undefined || slots.length < declared)) throw new PdfError('damaged');
  if (slots.length === 0) throw new PdfError('no-pages');
  return slots;
}

/** The first and last page, if both resolve and the counts on the way to them agree. */
export function readTreeEnds(objects: Resolver, root: PDFObject): PageSlot[] | undefined {
  const countOf = (kid: Kid): number =>
    kid === 'page' ? 1 : kid === 'lost' ? NaN : (objects.number(kid.dict.get(N.Count)) ?? NaN);
  const ends: PageSlot[] = [];
  for (const isFirst of [true, false]) {
    let slot: PageSlot = { entry: root, parent: undefined };
    for (let kid = classify(objects, root); kid !== 'page'; kid = classify(objects, slot.entry)) {
      if (kid === 'lost' || (slot.parent?.depth ?? 0) >= MAX_NESTING) return undefined;
      const { kids } = kid;
      const count = countOf(kid);
      const isFlat =
        count === kids.length && [kids[0], kids[count - 1]].every((end) => classify(objects, end) === 'page');
      if (!isFlat && count !== kids.reduce((sum, entry) => sum + countOf(classify(objects, entry)), 0))
        return undefined;
      slot = { entry: kids[isFirst ? 0 : kids.length - 1], parent: branchOf(kid.dict, slot.parent) };
    }
    ends.push(slot);
  }
  return ends[0].parent && ends;
}
