import { readObjectHeader } from '../read/fileObjects';
import type { ObjectStore } from '../read/objectStore';
import type { OpenPdf, PdfBody } from '../read/openPdf';
import { N } from '../syntax/names';
import { dictOf, FileStream, nameOf, Ref, type Dict } from '../syntax/objects';
import { PDFNumber } from '../syntax/pdfLib';
import { print } from '../syntax/printer';
import { COPY_EVERYTHING, GraphCopier } from './graphCopier';
import type { PdfWriter } from './pdfWriter';

/** Copies a document with everything in it. The writer decides whether the copy is encrypted. */
export function* copyWholeDocument(pdf: OpenPdf, body: PdfBody, writer: PdfWriter): Generator<void, void> {
  const { store } = pdf;
  const copier = new GraphCopier(store, writer, COPY_EVERYTHING);
  const rootNumber = body.root instanceof Ref ? body.root.number : 0;
  const containers = rootNumber ? yield* findReusableContainers(store) : undefined;
  if (containers) yield* copyUnderSameNumbers(pdf, rootNumber, containers, copier, writer);

  const root = containers ? rootNumber : writer.reserve();
  if (rootNumber) copier.assign(rootNumber, root);
  // Acrobat cannot open an encrypted file whose catalog is in an object stream.
  const catalog = writer.seal && pdf.version < 2 ? withAes256Extension(store, body.catalog) : body.catalog;
  writer.addPlain(root, print(catalog, copier, writer.seal));
  const infoEntry = pdf.trailer.get(N.Info);
  const info = store.dict(infoEntry);
  const infoNumber =
    info && (infoEntry instanceof Ref ? parseInt(copier.ref(infoEntry), 10) : writer.addNew(print(info, copier)));
  yield* copier.drain();
  yield* writer.finish(root, infoNumber);
}

/** AES-256 is part of PDF 2.0; earlier versions declare it as Adobe's extension level 8. */
function withAes256Extension(store: ObjectStore, catalog: Dict): Dict {
  const ADBE = dictOf({ BaseVersion: nameOf('1.7'), ExtensionLevel: PDFNumber.of(8) });
  const extensions = store.dict(catalog.get(N.Extensions)) ?? dictOf({});
  const level = store.number(store.dict(extensions.get(N.ADBE))?.get(N.ExtensionLevel)) ?? 0;
  return level >= 8 ? catalog : catalog.with({ Extensions: extensions.with({ ADBE }) });
}

/**
 * The file's object streams, if they can pass through still compressed: that is ten times faster and keeps the
 * file's size. It takes a sound table, no leftovers of earlier saves, and no generation numbers in references.
 */
function* findReusableContainers(store: ObjectStore): Generator<void, Set<number> | undefined> {
  const { table, file } = store;
  if (!table.isSingleSave || table.trailer.get(N.Type) !== N.XRef || table.size > file.size) return undefined;
  const containers = new Set<number>();
  for (let number = 1; number < table.size; number++) {
    const location = table.locate(number);
    if (location?.kind === 'packed') containers.add(location.container);
    if (location?.kind === 'plain') {
      const header = readObjectHeader(file, location.offset);
      if (header?.number !== number || header.generation > 0) return undefined;
    }
    if (number % 64 === 0) yield;
  }
  return containers.size > 0 ? containers : undefined;
}

function* copyUnderSameNumbers(
  { store, trailer }: OpenPdf,
  root: number,
  containers: Set<number>,
  copier: GraphCopier,
  writer: PdfWriter,
): Generator<void, void> {
  const { table } = store;
  const protection = trailer.get(N.Encrypt);
  for (let number = 1; number < table.size; number++) copier.assign(number, writer.reserve());
  for (let number = 1; number < table.size; number++) {
    const location = table.locate(number);
    if (number === root || (protection instanceof Ref && number === protection.number)) continue;
    if (location?.kind === 'packed') writer.placeInContainer(number, location.container, location.index);
    if (location?.kind !== 'plain') continue;
    const object = store.resolve(store.get(number));
    if (object instanceof FileStream) {
      const type = object.dict.get(N.Type);
      if (type !== N.XRef && (type !== N.ObjStm || containers.has(number))) yield* copier.copyStream(number, object);
    } else if (object && !store.dict(object)?.has(N.Linearized)) writer.add(number, print(object, copier));
    yield;
  }
}
