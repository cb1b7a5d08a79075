import { N } from '../syntax/names';
import { arrayOf, Dict, dictOf, FileStream, outputRef, Ref, type DictChanges } from '../syntax/objects';
import { PDFNull, type PDFName, type PDFObject } from '../syntax/pdfLib';
import type { CopyRules } from '../write/graphCopier';
import type { FormCopy } from './formCopy';
import type { PageSource } from './pageSource';
import type { ResourcePruner } from './resourcePruner';

/** Objects that tie a whole document together. Following a stray reference to one would copy every page. */
const DOCUMENT_TYPES = new Set<PDFObject | undefined>([
  N.Catalog,
  N.Pages,
  N.Page,
  N.Outlines,
  N.StructTreeRoot,
  N.StructElem,
  N.Thread,
  N.Bead,
  N.DPart,
]);

/** What may follow the kept pages of one source into an output, and in what form. */
export class PageRules implements CopyRules {
  /** Fields, actions that name them, and other pages' annotations wait until then, when it is known which stay. */
  arePagesDone = false;
  /** The annotations of the kept pages. */
  readonly annotations = new Set<number>();
  /** The output's number for each kept page. */
  readonly pageNumbers = new Map<number, number>();

  constructor(
    private readonly source: PageSource,
    private readonly form: FormCopy,
    /** Present when some pages are dropped. */
    private readonly pruner: ResourcePruner | undefined,
  ) {}

  excludes(number: number): boolean {
    return this.source.destinations.indexOfPage.has(number);
  }

  admit(number: number, object: PDFObject): PDFObject | undefined {
    if (object instanceof FileStream) return this.prunedDrawing(object);
    if (!(object instanceof Dict)) return object;
    const { map } = object;
    if (DOCUMENT_TYPES.has(map.get(N.Type))) return PDFNull;
    if (this.form.isField(number, object)) {
      return this.arePagesDone ? (this.form.rewriteField(number, object) ?? PDFNull) : undefined;
    }
    if (this.pruner && map.has(N.Rect) && map.has(N.Subtype) && !this.annotations.has(number)) {
      // A pop-up need not be listed on the page of its comment.
      const parent = map.get(N.Parent);
      if (!(parent instanceof Ref && this.annotations.has(parent.number)))
        return this.arePagesDone ? PDFNull : undefined;
    }
    return !this.arePagesDone && this.fieldListOf(object) ? undefined : object;
  }

  rewrite(dict: Dict): PDFObject {
    const { map } = dict;
    const { store } = this.source;
    let changes: DictChanges | undefined;
    if (map.has(N.S)) {
      const action = store.name(map.get(N.S));
      if (action === N.Thread) return PDFNull;
      if (action === N.GoTo) {
        const destination = this.destination(map.get(N.D));
        if (destination) return dict.with({ D: destination, SD: undefined });
        // Readers ignore a named action that they do not know, and go on to the next.
        return map.has(N.Next) ? dictOf({ S: N.Named, N: N.None, Next: map.get(N.Next) }) : PDFNull;
      }
      const fieldList = this.arePagesDone && this.fieldListOf(dict);
      if (fieldList) changes = { [fieldList.decodeText()]: this.form.rewriteTargets(map.get(fieldList) as PDFObject) };
    }
    if (map.has(N.Dest)) changes = { ...changes, Dest: this.destination(map.get(N.Dest)) };
    if (map.has(N.StructParent) || map.has(N.StructParents)) {
      changes = { ...changes, StructParent: undefined, StructParents: undefined };
    }
    if (this.pruner) changes = this.withoutSharedData(dict, changes);
    return changes ? dict.with(changes) : dict;
  }

  private withoutSharedData(dict: Dict, changes: DictChanges | undefined): DictChanges | undefined {
    const { map } = dict;
    const { store, useFinder } = this.source;
    let result = changes;
    // Editors keep their own copy of the whole document here.
    if (map.has(N.PieceInfo)) result = { ...result, PieceInfo: undefined };
    if (map.has(N.DR)) result = { ...result, DR: dictOf({ Font: store.dict(map.get(N.DR))?.get(N.Font) }) };
    const glyphResources = map.has(N.CharProcs) && map.get(N.Resources);
    if (!glyphResources) return result;
    return { ...result, Resources: this.pruner?.forDrawing(glyphResources, () => useFinder.glyphsOf(dict)) };
  }

  private prunedDrawing(stream: FileStream): FileStream {
    const resources = stream.dict.get(N.Resources);
    if (!resources || !this.pruner) return stream;
    const dict = stream.dict.with({ Resources: this.pruner.forDrawing(resources, () => [stream]) });
    return new FileStream(dict, stream.start, stream.number, stream.generation);
  }

  private fieldListOf(action: Dict): PDFName | undefined {
    const kind = action.map.get(N.S);
    const key = kind === N.ResetForm || kind === N.SubmitForm ? N.Fields : kind === N.Hide ? N.T : undefined;
    return key && action.has(key) ? key : undefined;
  }

  private destination(entry: PDFObject | undefined): PDFObject | undefined {
    const target = this.source.destinations.targetOf(entry);
    const page = target && this.pageNumbers.get(target.pageIndex);
    if (!target || !page) return undefined;
    return arrayOf([outputRef(page) as PDFObject].concat(target.view.length > 0 ? target.view : N.Fit));
  }
}
