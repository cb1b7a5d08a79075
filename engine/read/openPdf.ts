import type { Cipher } from '../contract';
import { PdfError } from '../errors';
import { runAtOnce } from '../pace';
import { Decryptor } from '../security/decryptor';
import { findFileKey } from '../security/fileKey';
import { readProtection, type Protection } from '../security/protection';
import { N } from '../syntax/names';
import { Dict, Ref } from '../syntax/objects';
import type { PDFObject } from '../syntax/pdfLib';
import { BlockReader, type ReadableBytes } from './blockReader';
import { readHeader } from './header';
import { HiddenByPassword, ObjectStore } from './objectStore';
import { listPages, readTreeEnds, type PageSlot } from './pageTree';
import { scanFile, type FileScan } from './scan';
import { checkPagesWhole } from './wholeness';
import { readObjectTable, type ObjectTable } from './xref';

/** Up to this many pages, checking all of them costs about as much as checking the ends. */
const FEW_PAGES = 32;

export interface OpenPdf {
  store: ObjectStore;
  trailer: Dict;
  version: number;
  protection: Protection | undefined;
  /** Missing only while a password hides it. */
  body: PdfBody | undefined;
  /** Throws if a rebuild since opening showed that some of these pages are lost. */
  recheck(slots: PageSlot[]): Generator<void, void>;
}

export interface PdfBody {
  root: PDFObject;
  catalog: Dict;
  pageTree: PDFObject;
  pageCount: number;
}

const isDamage = (error: unknown): boolean =>
  error instanceof PdfError && ['damaged', 'no-pages', 'cut-short'].includes(error.reason);

/** Opens a file and checks that its pages are there. This is the import check, and the first step of every tool. */
export function* openPdf(
  source: ReadableBytes,
  password: string | undefined,
  cipher: Cipher,
): Generator<void, OpenPdf> {
  const file = new BlockReader(source);
  const header = readHeader(file);
  const store = new ObjectStore(file, { trailer: new Dict(), size: 0, isSingleSave: false, locate: () => undefined });
  let formerTable: ObjectTable | undefined;

  function* open(scan?: FileScan): Generator<void, OpenPdf> {
    const locations = scan && store.adopt(scan);
    const { trailer } = store.table;
    const protection = unseal(store, password, cipher);
    let body: PdfBody | undefined;
    try {
      if (scan && locations) yield* store.indexContainers(scan, locations);
      body = yield* readBody(store, formerTable);
    } catch (error) {
      if (!(error instanceof HiddenByPassword)) throw error;
    }
    // Without the key there is no telling what a cut took. A lost /ID also makes every password wrong.
    if (store.isSealed && scan?.isCut && (!body || !trailer.has(N.ID))) throw new PdfError('cut-short');
    if (store.isSealed && password) throw new PdfError('password-wrong');

    store.onWrongTable = () => {
      const found = runAtOnce(scanFile(file));
      runAtOnce(store.indexContainers(found, store.adopt(found)));
    };
    const declared = parseFloat(store.name(body?.catalog.get(N.Version))?.decodeText() ?? '') || 0;
    const recheck = (slots: PageSlot[]): Generator<void, void> =>
      checkPagesWhole(store, store.scan === scan ? [] : slots, formerTable);
    return { store, trailer, version: Math.max(header.version, declared), protection, body, recheck };
  }

  try {
    store.table = formerTable = yield* readObjectTable(file, header.offset);
    return yield* open();
  } catch (error) {
    if (!isDamage(error)) throw error;
  }
  const scan = yield* scanFile(file);
  try {
    return yield* open(scan);
  } catch (error) {
    if (isDamage(error) && header.followsMarkup) throw new PdfError('web-page');
    throw isDamage(error) && scan.isCut ? new PdfError('cut-short') : error;
  }
}

function unseal(store: ObjectStore, password: string | undefined, cipher: Cipher): Protection | undefined {
  store.decryptor = undefined;
  store.isSealed = false;
  const protection = readProtection(store, store.table.trailer);
  if (!protection) return undefined;
  const key = findFileKey(protection, password, cipher);
  store.decryptor = key && new Decryptor(protection, key, cipher);
  store.isSealed = !key;
  store.forget();
  return protection;
}

function* readBody(store: ObjectStore, formerTable: ObjectTable | undefined): Generator<void, PdfBody> {
  const root = yield* findRoot(store);
  const catalog = store.dict(root);
  const pageTree = catalog?.get(N.Pages);
  if (!root || !catalog || !pageTree) throw new PdfError('damaged');

  const declared = store.number(store.dict(pageTree)?.get(N.Count)) ?? 0;
  const ends = declared > FEW_PAGES && !store.scan ? readTreeEnds(store, pageTree) : undefined;
  const slots = ends ?? (yield* listPages(store, pageTree));
  yield* checkPagesWhole(store, slots, formerTable);
  return { root, catalog, pageTree, pageCount: ends ? declared : slots.length };
}

function* findRoot(store: ObjectStore): Generator<void, PDFObject | undefined> {
  const hasPages = (entry: PDFObject | undefined): boolean => store.dict(entry)?.has(N.Pages) ?? false;
  const named = store.table.trailer.get(N.Root);
  if (!store.scan || hasPages(named)) return named;
  const plain = store.scan.catalogs.filter(hasPages).pop();
  if (plain) return plain;
  for (let number = store.table.size - 1; number > 0; number--) {
    if (store.table.locate(number)?.kind !== 'packed') continue;
    const candidate = new Ref(number);
    if (store.dict(candidate)?.get(N.Type) === N.Catalog) return candidate;
    yield;
  }
  return undefined;
}
