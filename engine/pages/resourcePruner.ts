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

/** A listed resource that may belong to dropped pages alone. */
interface Doubt {
  kind: PDFName;
  name: PDFName;
  identity: Identity;
}

/** A list this long is a whole document's. Weighing each entry for each page would take quadratic time. */
const LONG_LIST = 128;

/** Colour spaces that apply without being named. */
const IMPLICIT = new Set([N.DefaultGray, N.DefaultRGB, N.DefaultCMYK]);

const identityOf = (resource: PDFObject): Identity => (resource instanceof Ref ? resource.number : print(resource));

/** Counts the pages behind each dictionary, so that one shared by thousands of pages is read once. */
class SharedDicts {
  readonly counts = new Map<number | PDFObject, { entry: PDFObject; pages: number }>();

  add(entry: PDFObject, pages: number): void {
    const key = entry instanceof Ref ? entry.number : entry;
    this.counts.set(key, { entry, pages: (this.counts.get(key)?.pages ?? 0) + pages });
  }
}

export function* countListings(store: ObjectStore, slots: PageSlot[]): Generator<void, Listings> {
  const listings: Listings = new Map();
  const [sharedResources, sharedGroups] = [new SharedDicts(), new SharedDicts()];
  const countGroup = (group: PDFObject, pages: number): void =>
    store.dict(group)?.map.forEach((resource) => {
      const identity = identityOf(resource);
      listings.set(identity, (listings.get(identity) ?? 0) + pages);
    });
  const countResources = (resources: PDFObject, pages: number): void =>
    store.dict(resources)?.map.forEach((group, kind) => {
      if (!RESOURCE_KINDS.has(kind)) return;
      if (group instanceof Ref) sharedGroups.add(group, pages);
      else countGroup(group, pages);
    });

  for (const slot of slots) {
    const page = store.dict(slot.entry);
    const entry = page && inherited(page, slot, N.Resources);
    if (entry instanceof Dict && page?.has(N.Resources)) countResources(entry, 1);
    else if (entry) sharedResources.add(entry, 1);
    yield;
  }
  for (const { entry, pages } of sharedResources.counts.values()) yield countResources(entry, pages);
  for (const { entry, pages } of sharedGroups.counts.values()) yield countGroup(entry, pages);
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
    const isLong = [...RESOURCE_KINDS].some((kind) => (store.dict(resources.get(kind))?.map.size ?? 0) > LONG_LIST);
    let doubts = isLong ? [] : this.findDoubts(resources, isShared);
    if (!isLong && doubts.length === 0) return entry;
    const settlesAll = (use: ResourceUse): boolean => {
      for (const { kind, name, identity } of doubts) if (use.get(kind)?.has(name)) inUse.add(identity);
      doubts = doubts.filter(({ identity }) => !inUse.has(identity));
      return doubts.length === 0;
    };

    const direct = this.finder.direct(content(), isLong ? undefined : settlesAll);
    // No use comes back if the doubts were settled early, or if the content cannot be decoded and might need anything.
    const use = direct && (isLong || !settlesAll(direct)) && this.finder.addBorrowed(direct, resources);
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
    return pruned;
  }

  private findDoubts(resources: Dict, isShared: (identity: Identity) => boolean): Doubt[] {
    const doubts: Doubt[] = [];
    for (const kind of RESOURCE_KINDS) {
      for (const [name, resource] of this.store.dict(resources.get(kind))?.map ?? []) {
        const identity = identityOf(resource);
        if (!this.inUse.has(identity) && !IMPLICIT.has(name) && isShared(identity))
          doubts.push({ kind, name, identity });
      }
    }
    return doubts;
  }
}
