import type { Resolver } from '../read/resolver';
import { N } from '../syntax/names';
import { arrayOf, nameOf, Ref, type Dict, type DictChanges } from '../syntax/objects';
import type { PDFObject } from '../syntax/pdfLib';
import { binaryOf, stringOf, textOf, textString } from '../syntax/strings';
import type { GraphCopier } from '../write/graphCopier';
import type { FieldTree } from './fieldTree';
import type { FormBuilder } from './formBuilder';

/** Carries the fields of one source's kept pages into the output's form. */
export class FormCopy {
  private readonly kept = new Set<number>();
  /** Fields that start a full name, with that first part. */
  private readonly topNames = new Map<number, string>();
  private readonly roots = new Set<number>();
  private newNames = new Map<string, string>();
  private newFonts = new Map<string, string>();

  constructor(
    private readonly objects: Resolver,
    private readonly tree: FieldTree,
  ) {}

  isField(number: number, dict: Dict): boolean {
    if (dict.map.has(N.FT) || this.tree.parents.has(number) || this.kept.has(number)) return true;
    return dict.map.has(N.Rect)
      ? this.objects.name(dict.get(N.Subtype)) === N.Widget
      : dict.has(N.T) && dict.has(N.Kids);
  }

  /** Decides what stays: the fields in `seeds` and those above them. */
  *settle(
    seeds: number[],
    builder: FormBuilder,
    copier: GraphCopier,
    keepsAllResources: boolean,
  ): Generator<void, void> {
    const { objects, tree, kept, roots, topNames } = this;
    for (const seed of seeds) {
      let topName: [number, string] | undefined;
      const path = new Set<number>();
      for (let number = seed; number && !path.has(number);) {
        const field = objects.dict(new Ref(number));
        if (!field || (number === seed && !this.isField(number, field))) break;
        path.add(number);
        kept.add(number);
        const name = textOf(objects.resolve(field.get(N.T)));
        if (name !== undefined) topName = [number, name];
        const parent = this.parentOf(number, field);
        if (!parent || tree.rank.has(number)) roots.add(number);
        number = parent;
      }
      if (topName) topNames.set(...topName);
      yield;
    }
    if (kept.size === 0) return;

    this.newNames = builder.fieldNames.claim(topNames.values());
    if (!tree.form) return;
    const listed = [...roots].filter((root) => tree.rank.has(root));
    listed.sort((a, b) => (tree.rank.get(a) ?? 0) - (tree.rank.get(b) ?? 0));
    // Some writers list copies of the fields that are on the pages. A field is listed once.
    const listedNames = new Set(listed.map((root) => topNames.get(root)));
    const unlisted = [...roots].filter((root) => !tree.rank.has(root) && !listedNames.has(topNames.get(root)));
    this.newFonts = builder.addResources(objects, tree.form, copier, keepsAllResources);
    builder.addFields(
      objects,
      tree.form.with({ DA: this.appearanceOf(tree.form) }),
      copier,
      [...listed, ...unlisted].map((root) => new Ref(root)),
      objects.items(tree.form.get(N.CO)).filter((entry) => this.keeps(entry)),
    );
  }

  /** The field as the output holds it, or undefined if it belongs to dropped pages. */
  rewriteField(number: number, field: Dict): Dict | undefined {
    if (!this.kept.has(number)) return undefined;
    const { objects } = this;
    const changes: DictChanges = { DA: this.appearanceOf(field) };
    const form = this.tree.form;
    if (form && !this.parentOf(number, field)) {
      // What a field took from its own form must not come from another source's.
      changes.DA ??= this.appearanceOf(form);
      changes.Q = field.get(N.Q) ?? form.get(N.Q);
    }
    const topName = this.topNames.get(number);
    const newName = topName === undefined ? undefined : this.newNames.get(topName);
    if (newName !== undefined) changes.T = textString(newName);

    const kids = objects.items(field.get(N.Kids));
    const stays = kids.map((kid) => !(kid instanceof Ref) || this.kept.has(kid.number));
    if (stays.includes(false)) {
      changes.Kids = arrayOf(kids.filter((_, index) => stays[index]));
      // A button field has one option for each of its widgets.
      const options = objects.items(field.get(N.Opt));
      if (objects.name(field.get(N.FT)) !== N.Ch && options.length === kids.length) {
        changes.Opt = arrayOf(options.filter((_, index) => stays[index]));
      }
      // The chosen button may have been on a dropped page.
      const states = kids
        .filter((_, index) => stays[index])
        .map((kid) => objects.dict(objects.dict(objects.dict(kid)?.get(N.AP))?.get(N.N)));
      for (const key of [N.V, N.DV]) {
        const choice = objects.name(field.get(key));
        if (choice && !states.some((state) => state?.has(choice))) changes[key.decodeText()] = undefined;
      }
    }
    return field.with(changes);
  }

  /** The fields that a reset, submit or hide action names, as the output knows them. */
  rewriteTargets(entry: PDFObject): PDFObject {
    return arrayOf(
      this.objects.oneOrMany(entry).flatMap((target) => {
        const name = textOf(this.objects.resolve(target));
        if (name === undefined) {
          const dict = this.objects.dict(target);
          return target instanceof Ref && dict && this.isField(target.number, dict) && !this.keeps(target)
            ? []
            : target;
        }
        const [top, ...rest] = name.split('.');
        return textString([this.newNames.get(top) ?? top, ...rest].join('.'));
      }),
    );
  }

  private keeps(entry: PDFObject): boolean {
    return entry instanceof Ref && this.kept.has(entry.number);
  }

  private parentOf(number: number, field: Dict): number {
    const stated = field.get(N.Parent);
    const type = this.objects.dict(stated)?.get(N.Type);
    const isUsable = stated instanceof Ref && this.objects.dict(stated) && type !== N.Page && type !== N.Pages;
    return isUsable ? stated.number : (this.tree.parents.get(number) ?? 0);
  }

  private appearanceOf(owner: Dict): PDFObject | undefined {
    const appearance = binaryOf(this.objects.resolve(owner.get(N.DA)));
    if (appearance === undefined) return undefined;
    return stringOf(
      appearance.replace(/\/([^\s/]+)(?=\s+[-+.\d]+\s*Tf)/g, (font, spelling: string) => {
        return this.newFonts.get(nameOf(spelling).toString()) ?? font;
      }),
    );
  }
}
