import { PdfError } from '../errors';
import { MAX_OBJECT_NUMBER } from '../limits';
import { N } from '../syntax/names';
import { Dict, dictOf, Ref } from '../syntax/objects';
import type { BlockReader } from './blockReader';
import { measureStream, readValue, type ParsedValue } from './fileObjects';
import { Resolver } from './resolver';

const STEP_BYTES = 1024 * 1024;
const NUMBERS_BEFORE_KEYWORD = /(\d{1,10})[\0\s]+\d{1,5}[\0\s]*$/;
const direct = new Resolver();

export interface FileScan {
  /** Where the last whole copy of each object starts. */
  offsets: Map<number, number>;
  /** Object streams, in file order. */
  containers: number[];
  catalogs: Ref[];
  /** Every trailer, the later ones laid over the earlier. */
  trailer: Dict;
  /** The file stops before the end of its last save. */
  isCut: boolean;
}

/** Finds the objects of a file without its cross-reference data, as desktop readers do. */
export function* scanFile(file: BlockReader): Generator<void, FileScan> {
  const scan: FileScan = { offsets: new Map(), containers: [], catalogs: [], trailer: new Dict(), isCut: false };
  const addTrailer = (dict: Dict): void => {
    for (const key of [N.Root, N.Info, N.Encrypt, N.ID]) {
      const value = dict.get(key);
      if (value) scan.trailer.set(key, value);
    }
  };
  let protection: Ref | undefined;
  let lastObjectEnd = 0;
  let statedSize = 0;
  let unclosedValues = 0;
  // Reading each of many unclosed values to the end of the file would take quadratic time.
  const read = (position: number): ParsedValue | undefined => {
    const parsed = readValue(file, position, undefined, unclosedValues > 16 ? 2048 : undefined);
    if (!parsed) unclosedValues++;
    return parsed;
  };

  for (let position = 0; position < file.size; yield) {
    const keyword = file.find('obj', position, position + STEP_BYTES);
    const gapEnd = keyword < 0 ? position + STEP_BYTES : keyword;
    for (let at = position; gapEnd - at > 16 && (at = file.find('trailer', at, gapEnd)) >= 0; at += 7) {
      const trailer = read(at + 7)?.value;
      if (trailer instanceof Dict) addTrailer(trailer);
      yield;
    }
    position = keyword < 0 ? gapEnd : keyword + 3;
    const leadStart = Math.max(0, keyword - 28);
    const lead = file.text(leadStart, keyword - leadStart);
    const numbers = lead.endsWith('end') ? null : NUMBERS_BEFORE_KEYWORD.exec(lead);
    if (!numbers) continue;

    const number = +numbers[1];
    if (number > MAX_OBJECT_NUMBER) throw new PdfError('too-many-objects');
    lastObjectEnd = position;
    const parsed = read(position);
    if (!parsed) continue;
    const dict = parsed.value instanceof Dict ? parsed.value : undefined;
    const type = dict?.get(N.Type);
    if (dict && type === N.XRef) addTrailer(dict);
    position = parsed.end;
    if (parsed.dataStart !== undefined) {
      const length = measureStream(file, parsed.dataStart, direct.number(dict?.get(N.Length)));
      if (length === undefined) break;
      position = parsed.dataStart + length;
    }
    lastObjectEnd = position;

    scan.offsets.set(number, leadStart + numbers.index);
    if (type === N.ObjStm) scan.containers.push(number);
    else if (type === N.Catalog) scan.catalogs.push(new Ref(number));
    else if (dict && isProtection(dict)) protection = new Ref(number);
    else if (dict?.has(N.Linearized)) statedSize = direct.number(dict.get(N.L)) ?? 0;
  }

  const hasEnd = file.find('startxref', lastObjectEnd) >= 0 || file.find('%%EOF', lastObjectEnd) >= 0;
  scan.isCut = !hasEnd || statedSize > file.size;
  // With its trailer gone, a locked file would otherwise pass as a plain one full of noise.
  if (protection && !scan.trailer.has(N.Root)) scan.trailer = dictOf({ Encrypt: protection });
  return scan;
}

const isProtection = (dict: Dict): boolean =>
  (dict.get(N.Filter) === N.Standard && dict.has(N.U)) || dict.get(N.Filter) === N['Adobe.PubSec'];
