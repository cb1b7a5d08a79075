import type { Resolver } from '../read/resolver';
import { N } from '../syntax/names';
import { arrayOf, Dict, dictOf, nameOf } from '../syntax/objects';
import { PDFBool, PDFNumber, type PDFObject } from '../syntax/pdfLib';
import type { GraphCopier } from '../write/graphCopier';
import { NameClaims } from './nameClaims';

const withSuffix = (name: string, copy: number): string => `${name}_${copy}`;

/** Gathers the forms of every source into one. XFA is left out: it holds the values of all pages, and cannot be joined. */
export class FormBuilder {
  readonly fieldNames = new NameClaims(withSuffix);
  private readonly fontNames = new NameClaims(withSuffix);
  private readonly fields: PDFObject[] = [];
  private readonly calculationOrder: PDFObject[] = [];
  private readonly resources = new Dict();
  private appearance: PDFObject | undefined;
  private needsAppearances = false;
  private hasSignatures = false;

  /** Returns the new names of fonts that clash with an earlier source's. */
  addResources(objects: Resolver, form: Dict, copier: GraphCopier, keepsAll: boolean): Map<string, string> {
    const resources = objects.dict(form.get(N.DR));
    const fonts = objects.dict(resources?.get(N.Font))?.keys() ?? [];
    const newFonts = this.fontNames.claim(fonts.map(String));
    resources?.map.forEach((entry, kind) => {
      const group = objects.dict(entry);
      if (!group || !(keepsAll || kind === N.Font)) return;
      const merged = objects.dict(this.resources.get(kind)) ?? new Dict();
      this.resources.set(kind, merged);
      group.map.forEach((resource, name) => {
        const newName = kind === N.Font ? newFonts.get(name.toString()) : undefined;
        const key = newName ? nameOf(newName.slice(1)) : name;
        if (!merged.has(key)) merged.set(key, copier.translate(resource));
      });
    });
    return newFonts;
  }

  addFields(objects: Resolver, form: Dict, copier: GraphCopier, roots: PDFObject[], calculated: PDFObject[]): void {
    for (const root of roots) this.fields.push(copier.translate(root));
    for (const field of calculated) this.calculationOrder.push(copier.translate(field));
    this.appearance ??= form.get(N.DA);
    this.needsAppearances ||= objects.resolve(form.get(N.NeedAppearances)) === PDFBool.True;
    this.hasSignatures ||= ((objects.number(form.get(N.SigFlags)) ?? 0) & 1) === 1;
  }

  finish(): Dict | undefined {
    if (this.fields.length === 0) return undefined;
    return dictOf({
      Fields: arrayOf(this.fields),
      CO: this.calculationOrder.length > 0 ? arrayOf(this.calculationOrder) : undefined,
      DR: this.resources,
      DA: this.appearance,
      NeedAppearances: this.needsAppearances ? PDFBool.True : undefined,
      SigFlags: this.hasSignatures ? PDFNumber.of(1) : undefined,
    });
  }
}
