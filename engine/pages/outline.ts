import type { Resolver } from '../read/resolver';
import { N } from '../syntax/names';
import { dictOf, isFirstVisit, type Dict } from '../syntax/objects';
import type { PDFObject } from '../syntax/pdfLib';
import type { GraphCopier } from '../write/graphCopier';
import type { PdfWriter } from '../write/pdfWriter';
import type { Destinations } from './destinations';

/** Stands for the page of a bookmark that belongs to none. */
export const WHOLE_DOCUMENT = -1;

interface Bookmark {
  dict: Dict;
  order: number;
  parent: Bookmark | undefined;
  hasTarget: boolean;
  /** Its own page or, lacking one, that of the nearest bookmark above it. */
  pageIndex: number;
}

/** The bookmarks that each page brings with it. */
export type SourceOutline = Map<number, Bookmark[]>;

export function* readOutline(
  objects: Resolver,
  catalog: Dict,
  destinations: Destinations,
): Generator<void, SourceOutline> {
  const byPage: SourceOutline = new Map();
  const seen = new Set<number>();
  const stack: [PDFObject | undefined, Bookmark | undefined][] = [
    [objects.dict(catalog.get(N.Outlines))?.get(N.First), undefined],
  ];
  for (let next = stack.pop(), order = 0; next; next = stack.pop(), order++) {
    const entry = next[0];
    const parent = next[1];
    const dict = isFirstVisit(entry, seen) && objects.dict(entry);
    if (!dict) continue;
    const target = destinations.targetOfOwner(dict);
    const pageIndex = target?.pageIndex ?? parent?.pageIndex ?? WHOLE_DOCUMENT;
    const bookmark = { dict, order, parent, hasTarget: target !== undefined, pageIndex };
    const firstChild = dict.get(N.First);
    stack.push([dict.get(N.Next), parent]);
    if (firstChild) stack.push([firstChild, bookmark]);
    // A heading with no target of its own comes along with its children.
    if (target || !firstChild) {
      const onPage = byPage.get(pageIndex);
      if (onPage) onPage.push(bookmark);
      else byPage.set(pageIndex, [bookmark]);
    }
    yield;
  }
  return byPage;
}

interface Written {
  number: number;
  /** The entries that come from the source. */
  entries: string;
  isOpen: boolean;
  parent?: Written;
  previous?: Written | undefined;
  next?: Written;
  first?: Written;
  last?: Written;
  visibleDescendants: number;
}

/** Gathers the bookmarks of every source into one outline. */
export class OutlineBuilder {
  private readonly root: Written = { number: 0, entries: '/Type/Outlines', isOpen: true, visibleDescendants: 0 };
  private readonly items: Written[] = [];

  constructor(private readonly writer: PdfWriter) {}

  /** Children of a bookmark whose page is left out move up in its place. */
  *add(
    outline: SourceOutline,
    pageIndexes: Iterable<number>,
    objects: Resolver,
    copier: GraphCopier,
  ): Generator<void, void> {
    const kept = new Set<Bookmark>();
    const passed = new Set<Bookmark>();
    for (const pageIndex of pageIndexes) {
      for (const bookmark of outline.get(pageIndex) ?? []) {
        kept.add(bookmark);
        for (let above = bookmark.parent; above && !passed.has(above); above = above.parent) {
          passed.add(above);
          if (!above.hasTarget) kept.add(above);
        }
      }
    }

    const written = new Map<Bookmark, Written>();
    for (const bookmark of [...kept].sort((a, b) => a.order - b.order)) {
      let above = bookmark.parent;
      while (above && !kept.has(above)) above = above.parent;
      const parent = (above && written.get(above)) ?? this.root;
      const { dict } = bookmark;
      const own = dictOf({
        Title: dict.get(N.Title),
        Dest: dict.get(N.Dest),
        A: dict.get(N.A),
        C: dict.get(N.C),
        F: dict.get(N.F),
      });
      const item: Written = {
        number: this.writer.reserve(),
        entries: copier.translate(own).text.slice(2, -2),
        isOpen: (objects.number(dict.get(N.Count)) ?? 0) > 0,
        parent,
        previous: parent.last,
        visibleDescendants: 0,
      };
      if (parent.last) parent.last.next = item;
      parent.first ??= item;
      parent.last = item;
      written.set(bookmark, item);
      this.items.push(item);
      yield;
    }
  }

  /** The number of the outline, if it has any bookmarks. */
  *finish(): Generator<void, number | undefined> {
    if (this.items.length === 0) return undefined;
    this.root.number = this.writer.reserve();
    // Children follow their parent, so going backwards completes each count before it is used.
    for (let index = this.items.length - 1; index >= 0; index--) {
      const { parent, isOpen, visibleDescendants } = this.items[index];
      if (parent) parent.visibleDescendants += 1 + (isOpen ? visibleDescendants : 0);
    }
    const link = (key: string, item: Written | undefined): string => (item ? `/${key} ${item.number} 0 R` : '');
    for (const item of [this.root, ...this.items]) {
      const count = item.first ? `/Count ${item.isOpen ? '' : '-'}${item.visibleDescendants}` : '';
      const siblings = link('Prev', item.previous) + link('Next', item.next);
      const family = link('Parent', item.parent) + link('First', item.first) + link('Last', item.last);
      this.writer.add(item.number, `<<${item.entries}${family}${siblings}${count}>>`);
      yield;
    }
    return this.root.number;
  }
}
