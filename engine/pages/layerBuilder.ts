import { MAX_NESTING } from '../limits';
import type { Resolver } from '../read/resolver';
import { N } from '../syntax/names';
import { arrayOf, Dict, dictOf, isFirstVisit, Ref } from '../syntax/objects';
import type { PDFName, PDFObject } from '../syntax/pdfLib';
import { binaryOf } from '../syntax/strings';
import type { GraphCopier } from '../write/graphCopier';

const LISTS = [N.ON, N.OFF, N.Order, N.RBGroups, N.Locked, N.AS];

/** Gathers the layers of every source, each shown or hidden as it was. */
export class LayerBuilder {
  private readonly layers: PDFObject[] = [];
  private readonly lists = new Map<PDFName, PDFObject[]>(LISTS.map((key) => [key, []]));
  private readonly alternatives: PDFObject[] = [];

  /** With `onlyReached`, layers that nothing copied refers to are left out, names and all. */
  add(objects: Resolver, catalog: Dict, copier: GraphCopier, onlyReached: boolean): void {
    const properties = objects.dict(catalog.get(N.OCProperties));
    if (!properties) return;
    const numbersIn = (entry: PDFObject | undefined): number[] =>
      objects.items(entry).flatMap((item) => (item instanceof Ref ? item.number : []));
    const kept = new Set(numbersIn(properties.get(N.OCGs)).filter((layer) => !onlyReached || copier.hasReached(layer)));
    if (kept.size === 0) return;

    const filter = (entry: PDFObject | undefined, seen = new Set<number>(), depth = 0): PDFObject[] => {
      if (depth > MAX_NESTING || !isFirstVisit(entry, seen)) return [];
      const items = objects.items(entry).flatMap((item): PDFObject[] => {
        if (item instanceof Ref && kept.has(item.number)) return [item];
        const dict = depth === 0 ? objects.dict(item) : undefined;
        if (!dict && !objects.array(item)) return depth > 0 && binaryOf(objects.resolve(item)) ? [item] : [];
        const inner = dict ? filter(dict.get(N.OCGs), new Set(), depth + 1) : filter(item, seen, depth + 1);
        return inner.length === 0 ? [] : [dict ? dict.with({ OCGs: arrayOf(inner) }) : arrayOf(inner)];
      });
      // A label with no layer left beneath it goes too.
      return items.some((item) => objects.dict(item) ?? objects.array(item)) ? items : [];
    };
    // Each source has its own base state, so every layer's state is spelled out.
    const restate = (configuration: Dict): Dict => {
      const restated = new Dict(new Map(LISTS.map((key) => [key, arrayOf(filter(configuration.get(key)))])));
      if (objects.name(configuration.get(N.BaseState)) !== N.OFF) return restated;
      const shown = new Set(numbersIn(configuration.get(N.ON)));
      return restated.with({
        OFF: arrayOf([...kept].filter((layer) => !shown.has(layer)).map((layer) => new Ref(layer))),
      });
    };

    for (const layer of kept) this.layers.push(copier.translate(new Ref(layer)));
    const standard = restate(objects.dict(properties.get(N.D)) ?? new Dict());
    this.lists.forEach((list, key) => {
      for (const item of objects.items(standard.get(key))) list.push(copier.translate(item));
    });
    for (const entry of objects.items(properties.get(N.Configs))) {
      const configuration = objects.dict(entry);
      if (!configuration) continue;
      const restated = restate(configuration).with({ Name: configuration.get(N.Name), BaseState: N.Unchanged });
      const hidden = new Set(numbersIn(restated.get(N.OFF)));
      const shown = [...kept].filter((layer) => !hidden.has(layer)).map((layer) => new Ref(layer));
      this.alternatives.push(copier.translate(restated.with({ ON: arrayOf(shown) })));
    }
  }

  finish(): Dict | undefined {
    if (this.layers.length === 0) return undefined;
    const standard = new Dict();
    this.lists.forEach((list, key) => list.length > 0 && standard.set(key, arrayOf(list)));
    const Configs = this.alternatives.length > 0 ? arrayOf(this.alternatives) : undefined;
    return dictOf({ OCGs: arrayOf(this.layers), D: standard, Configs });
  }
}
