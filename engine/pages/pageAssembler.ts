import { PdfError } from '../errors';
import { inherited, type PageSlot } from '../read/pageTree';
import { N } from '../syntax/names';
import {
  arrayOf,
  Dict,
  dictOf,
  nameOf,
  outputRef,
  Ref,
  Verbatim,
  type DictChanges,
  type FileStream,
} from '../syntax/objects';
import type { PDFObject } from '../syntax/pdfLib';
import { print } from '../syntax/printer';
import { GraphCopier } from '../write/graphCopier';
import type { PdfWriter } from '../write/pdfWriter';
import { withoutDeadLinks } from './annotations';
import { readDocumentInfo } from './documentInfo';
import { FormBuilder } from './formBuilder';
import { FormCopy } from './formCopy';
import { LayerBuilder } from './layerBuilder';
import { NamedItems } from './namedItems';
import { readNameTree } from './nameTree';
import { OutlineBuilder, WHOLE_DOCUMENT } from './outline';
import { PageRules } from './pageRules';
import type { PageSource } from './pageSource';
import type { ResourcePruner } from './resourcePruner';

/** What readers assume for a page that states no size. */
const US_LETTER = new Verbatim('[0 0 612 792]');

export type Assembly = 'merge' | 'pick' | 'delete';

interface SourceCopy {
  source: PageSource;
  copier: GraphCopier;
  rules: PageRules;
  pruner: ResourcePruner | undefined;
  /** Inherited resources are written once, not once for each page. */
  inheritedResources: Map<PDFObject, PDFObject>;
}

/** Builds one output from "these pages of these sources". Each source can be closed once it has been added. */
export class PageAssembler {
  readonly pages: number[] = [];
  private readonly tree: number;
  private readonly outline: OutlineBuilder;
  private readonly form = new FormBuilder();
  private readonly layers = new LayerBuilder();
  private readonly attachments = new NamedItems();
  private readonly scripts = new NamedItems();
  private readonly associatedFiles: PDFObject[] = [];
  private readonly catalog: DictChanges = {};
  private info: number | undefined;

  constructor(
    private readonly writer: PdfWriter,
    private readonly assembly: Assembly,
  ) {
    this.tree = writer.reserve();
    this.outline = new OutlineBuilder(writer);
  }

  *add(source: PageSource, pageIndexes: number[], onPageDone: () => void): Generator<void, void> {
    const { store, slots } = source;
    const pruner = yield* source.prunerFor(new Set(pageIndexes));
    const dropsPages = pruner !== undefined;
    const form = new FormCopy(store, source.fields);
    const rules = new PageRules(source, form, pruner);
    const copier = new GraphCopier(store, this.writer, rules);
    const copy: SourceCopy = { source, copier, rules, pruner, inheritedResources: new Map() };

    // Links point ahead, so every page has its number before the first is written.
    const numbers = pageIndexes.map(() => this.writer.reserve());
    for (let place = pageIndexes.length - 1; place >= 0; place--) {
      const { entry } = slots[pageIndexes[place]];
      rules.pageNumbers.set(pageIndexes[place], numbers[place]);
      if (entry instanceof Ref) copier.assign(entry.number, numbers[place]);
    }
    for (let place = 0; place < pageIndexes.length; place++) {
      this.writer.add(numbers[place], print(this.pageDict(copy, slots[pageIndexes[place]]), copier));
      this.pages.push(numbers[place]);
      yield* copier.drain();
      onPageDone();
      yield;
    }

    const keepsDocument = this.assembly !== 'pick';
    const fields = dropsPages
      ? copier.waiting
          .filter((number) => rules.annotations.has(number))
          .concat(keepsDocument ? source.fields.invisible : [])
      : copier.waiting.concat([...source.fields.parents.keys()]);
    yield* form.settle(fields, this.form, copier, !dropsPages);
    rules.arePagesDone = true;
    copier.resume();

    const bookmarked = dropsPages ? pageIndexes.concat(keepsDocument ? WHOLE_DOCUMENT : []) : source.outline.keys();
    yield* this.outline.add(source.outline, bookmarked, store, copier);
    yield* this.addDocumentParts(copy);
    yield* copier.drain();
    this.layers.add(store, source.catalog, copier, dropsPages);
    yield* copier.drain();
    yield* source.pdf.recheck(pageIndexes.map((index) => slots[index]));
  }

  *finish(): Generator<void, void> {
    const { writer, pages } = this;
    writer.add(this.tree, `<</Type/Pages/Count ${pages.length}/Kids[${pages.join(' 0 R ')} 0 R]>>`);
    const outline = yield* this.outline.finish();
    const form = this.form.finish();
    const names = dictOf({ EmbeddedFiles: this.attachments.finish(), JavaScript: this.scripts.finish() });
    const catalog = dictOf({
      Type: N.Catalog,
      Pages: outputRef(this.tree),
      ...this.catalog,
      Outlines: outline ? outputRef(outline) : undefined,
      AcroForm: form && outputRef(writer.addNew(print(form))),
      OCProperties: this.layers.finish(),
      Names: names.map.size > 0 ? names : undefined,
      AF: this.associatedFiles.length > 0 ? arrayOf(this.associatedFiles) : undefined,
    });
    const root = writer.reserve();
    writer.addPlain(root, print(catalog));
    yield* writer.finish(root, this.info);
  }

  private pageDict({ source, copier, rules, pruner, inheritedResources }: SourceCopy, slot: PageSlot): Dict {
    const { store } = source;
    const page = store.dict(slot.entry);
    if (!page) throw new PdfError('damaged');
    const add = (object: PDFObject): PDFObject => outputRef(this.writer.addNew(print(object, copier)));

    const listed = inherited(page, slot, N.Resources) ?? new Dict();
    const content = (): FileStream[] =>
      store.oneOrMany(page.get(N.Contents)).flatMap((part) => store.stream(part) ?? []);
    let resources = pruner ? pruner.forPage(listed, content) : listed;
    if (resources === listed && listed instanceof Dict && listed.map.size > 0 && !page.has(N.Resources)) {
      resources = inheritedResources.get(listed) ?? add(listed);
      inheritedResources.set(listed, resources);
    }
    const changes: DictChanges = {
      Type: N.Page,
      Parent: outputRef(this.tree),
      Resources: resources,
      MediaBox: inherited(page, slot, N.MediaBox) ?? US_LETTER,
      CropBox: inherited(page, slot, N.CropBox),
      Rotate: inherited(page, slot, N.Rotate),
      B: undefined,
      DPart: undefined,
    };
    if (pruner && page.has(N.Annots)) {
      const annotations = withoutDeadLinks(store.items(page.get(N.Annots)), source, rules.pageNumbers, add);
      for (const annotation of annotations) if (annotation instanceof Ref) rules.annotations.add(annotation.number);
      changes.Annots = arrayOf(annotations);
    }
    // One source's colour profile must not apply to the pages of another.
    if (this.assembly === 'merge')
      changes.OutputIntents = page.get(N.OutputIntents) ?? source.catalog.get(N.OutputIntents);
    return page.with(changes);
  }

  private *addDocumentParts({ source, copier }: SourceCopy): Generator<void, void> {
    const { store, catalog, pdf } = source;
    if (pdf.version >= 2) this.catalog.Version = nameOf('2.0');
    if (this.assembly !== 'merge') {
      for (const key of ['OutputIntents', 'Lang', 'URI', 'PageLayout']) {
        const value = catalog.get(nameOf(key));
        this.catalog[key] = value && copier.translate(value);
      }
      const preferences = store.dict(catalog.get(N.ViewerPreferences))?.with({ PrintPageRange: undefined });
      this.catalog.ViewerPreferences = preferences && copier.translate(preferences);
    }
    if (this.assembly === 'pick') return;
    this.attachments.add(yield* readNameTree(store, catalog, N.EmbeddedFiles), copier);
    // Forms calculate with these.
    this.scripts.add(yield* readNameTree(store, catalog, N.JavaScript), copier);
    for (const file of store.oneOrMany(catalog.get(N.AF))) this.associatedFiles.push(copier.translate(file));
    const info = this.assembly === 'delete' ? readDocumentInfo(store, pdf.trailer, catalog) : undefined;
    if (info) this.info = this.writer.addNew(print(info, copier));
  }
}
