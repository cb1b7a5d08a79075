import type { Resolver } from '../read/resolver';
import { N } from '../syntax/names';
import { Ref, type Dict } from '../syntax/objects';

/** The form of one source, as its /Fields list it. */
export interface FieldTree {
  form: Dict | undefined;
  /** Every listed field and widget, with its parent or 0. */
  parents: Map<number, number>;
  /** The place of each top field in /Fields. */
  rank: Map<number, number>;
  /** Fields that hold a value but appear on no page. */
  invisible: number[];
}

export function* readFieldTree(objects: Resolver, catalog: Dict): Generator<void, FieldTree> {
  const form = objects.dict(catalog.get(N.AcroForm));
  const tree: FieldTree = { form, parents: new Map(), rank: new Map(), invisible: [] };
  const pending = objects.items(form?.get(N.Fields)).map((entry) => ({ entry, parent: 0 }));
  for (const { entry, parent } of pending) {
    if (!(entry instanceof Ref) || tree.parents.has(entry.number)) continue;
    const field = objects.dict(entry);
    if (!field) continue;
    tree.parents.set(entry.number, parent);
    if (parent === 0) tree.rank.set(entry.number, tree.rank.size);
    const kids = objects.items(field.get(N.Kids));
    if (kids.length === 0 && !field.has(N.Rect)) tree.invisible.push(entry.number);
    for (const kid of kids) pending.push({ entry: kid, parent: entry.number });
    yield;
  }
  return tree;
}
