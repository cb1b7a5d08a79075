/** The same Document can be in the list twice, so each place has a key of its own. */
export interface MergeSlot {
  key: string;
  documentId: string;
}

let lastSlot = 0;

export function slotsFor(documentIds: readonly string[]): MergeSlot[] {
  return documentIds.map((documentId) => ({ key: `slot-${++lastSlot}`, documentId }));
}

/** A place past either end means that end. */
export function withSlotMoved(slots: readonly MergeSlot[], key: string, to: number): MergeSlot[] {
  const others = slots.filter((slot) => slot.key !== key);
  const place = Math.max(0, to);
  return [...others.slice(0, place), ...slots.filter((slot) => slot.key === key), ...others.slice(place)];
}
