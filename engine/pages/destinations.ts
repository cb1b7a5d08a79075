import type { PageSlot } from '../read/pageTree';
import type { Resolver } from '../read/resolver';
import { N } from '../syntax/names';
import { Dict, nameOf, Ref } from '../syntax/objects';
import { PDFName, type PDFObject } from '../syntax/pdfLib';
import { binaryOf } from '../syntax/strings';

/** The index of a page that is not in the page tree, and so is never kept. */
const STRAY_PAGE = -2;

export interface Target {
  pageIndex: number;
  /** The rest of the destination: /Fit, /XYZ and so on. */
  view: PDFObject[];
}

/** Resolves the destinations of one source. Outputs state them in full, so that names never clash or outlive a page. */
export class Destinations {
  readonly indexOfPage = new Map<number, number>();
  private readonly inTree: Map<string, PDFObject>;
  private readonly inCatalog: Dict | undefined;
  private readonly byName = new Map<PDFObject, Target | undefined>();

  constructor(
    private readonly objects: Resolver,
    catalog: Dict,
    slots: PageSlot[],
    named: [string, PDFObject][],
  ) {
    this.inTree = new Map(named);
    this.inCatalog = objects.dict(catalog.get(N.Dests));
    for (let index = slots.length - 1; index >= 0; index--) {
      const { entry } = slots[index];
      if (entry instanceof Ref) this.indexOfPage.set(entry.number, index);
    }
  }

  /** Where a link or bookmark leads within its document. */
  targetOfOwner(owner: Dict): Target | undefined {
    const action = this.objects.dict(owner.get(N.A));
    const isJump = action && this.objects.name(action.get(N.S)) === N.GoTo;
    return this.targetOf(isJump ? action.get(N.D) : owner.get(N.Dest));
  }

  targetOf(destination: PDFObject | undefined): Target | undefined {
    const value = this.objects.resolve(destination);
    if (!value) return undefined;
    const key = binaryOf(value);
    let named: PDFObject | undefined;
    if (value instanceof PDFName) named = this.inCatalog?.get(value) ?? this.inTree.get(value.decodeText());
    else if (key !== undefined) named = this.inTree.get(key) ?? this.inCatalog?.get(nameOf(key));
    else return this.explicit(value);

    if (named && !this.byName.has(named)) this.byName.set(named, this.explicit(this.objects.resolve(named)));
    return named && this.byName.get(named);
  }

  private explicit(value: PDFObject | undefined): Target | undefined {
    const view = this.objects.items(value instanceof Dict ? value.get(N.D) : value);
    const page = view.shift();
    // A page number is meant for links to other files, but readers accept it here too.
    const pageIndex =
      page instanceof Ref ? (this.indexOfPage.get(page.number) ?? STRAY_PAGE) : this.objects.number(page);
    return pageIndex === undefined ? undefined : { pageIndex, view };
  }
}
