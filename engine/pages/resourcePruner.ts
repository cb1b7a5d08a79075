import type { ObjectStore } from '../read/objectStore';
import { inherited, type PageSlot } from '../read/pageTree';
import { N } from '../syntax/names';
import { Dict, Ref, type FileStream } from '../syntax/objects';
import type { PDFName, PDFObject } from '../syntax/pdfLib';
import { print } from '../syntax/printer';
import { RESOURCE_KINDS, type ResourceUse, type UseFinder } from './resourceUse';

/** A resource is known by its object number or, written in place, by its syntax. */
export type Identity = number | string;

/** How many pages list each resource. */
export type Listings = Map<Identity, number>;

/** Colour spaces that apply without being named. */
const IMPLICIT = new Set([N.DefaultGray, N.DefaultRGB, N.DefaultCMYK]);

const identityOf = (resource: PDFObject): Identity => (resource instanceof Ref ? resource.number : print(resource));

function forEachResource(
  store: ObjectStore,
  resources: Dict | undefined,
  visit: (resource: PDFObject, name: PDFName, kind: PDFName) => void,
): void {
  resources?.map.forEach((group, kind) => {
    if (RESOURCE_KINDS.has(kind)) store.dict(group)?.map.forEach((resource, name) => visit(resource, name, kind));
  });
}

export function* countListings(store: ObjectStore, slots: PageSlot[]): Generator<void, Listings> {
  // Grouped first, since thousands of pages may share one dictionary of thousands of images.
  const groups = new Map<number | PDFObject, { entry: PDFObject; pages: number }>();
  const listings: Listings = new Map();
  const add = (entry: PDFObject | undefined, pages: number): void =>
    forEachResource(store, store.dict(entry), (resource) => {
      const identity = identityOf(resource);
      listings.set(identity, (listings.get(identity) ?? 0) + pages);
    });
  for (const slot of slots) {
    const page = store.dict(slot.entry);
    const entry = page && inherited(page, slot, N.Resources);
    if (entry instanceof Dict && page?.has(N.Resources)) add(entry, 1);
    else if (entry) {
      const key = entry instanceof Ref ? entry.number : entry;
      groups.set(key, { entry, pages: (groups.get(key)?.pages ?? 0) + 1 });
    }
    yield;
  }
  for (const { entry, pages } of groups.values()) {
    add(entry, pages);
    yield;
  }
  return listings;
}

/**
 * Keeps what dropped pages drew with out of one output. Content is opened only when its resources list something
 * that a dropped page may own, and that no kept content is yet known to use.
 */
export class ResourcePruner {
  private readonly inUse = new Set<Identity>();

  constructor(
    private readonly store: ObjectStore,
    private readonly finder: UseFinder,
    private readonly isOnDroppedPage: (identity: Identity) => boolean,
  ) {}

  forPage(entry: PDFObject, content: () => FileStream[]): PDFObject {
    return this.prune(entry, content, this.isOnDroppedPage);
  }

  /** For a form, pattern or Type 3 font, which may share its resources with any other. */
  forDrawing(entry: PDFObject, content: () => FileStream[]): PDFObject {
    return this.prune(entry, content, () => true);
  }

  private prune(entry: PDFObject, content: () => FileStream[], isShared: (identity: Identity) => boolean): PDFObject {
    const { store, inUse } = this;
    const resources = store.dict(entry);
    if (!resources) return entry;
    const hasDoubtful = (use?: ResourceUse): boolean => {
      for (const kind of RESOURCE_KINDS) {
        const group = store.dict(resources.get(kind));
        for (const [name, resource] of group?.map ?? []) {
          if (IMPLICIT.has(name) || use?.get(kind)?.has(name)) continue;
          const identity = identityOf(resource);
          if (!inUse.has(identity) && isShared(identity)) return true;
        }
      }
      return false;
    };
    if (!hasDoubtful()) return entry;

    const direct = this.finder.direct(content());
    const mustPrune = hasDoubtful(direct);
    const use = direct && mustPrune ? this.finder.addBorrowed(direct, resources) : direct;
    // Content that cannot be decoded might need anything.
    if (!use) return entry;

    const pruned = new Dict(new Map([...resources.map].filter(([kind]) => kind === N.ProcSet)));
    for (const kind of RESOURCE_KINDS) {
      const group = store.dict(resources.get(kind));
      const kept = new Dict();
      for (const name of [...(use.get(kind) ?? []), ...IMPLICIT]) {
        const resource = group?.get(name);
        if (!resource) continue;
        kept.set(name, resource);
        inUse.add(identityOf(resource));
      }
      if (kept.map.size > 0) pruned.set(kind, kept);
    }
    return mustPrune ? pruned : entry;
  }
}
