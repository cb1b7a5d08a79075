import { PdfError } from '../errors';
import { MAX_DECODED_BYTES, MAX_OBJECT_NUMBER } from '../limits';
import { N } from '../syntax/names';
import { Dict } from '../syntax/objects';
import type { BlockReader } from './blockReader';
import { measureStream, readObjectHeader, readValue } from './fileObjects';
import { decodeFilters } from './filters';
import { Resolver } from './resolver';

export type Location =
  { kind: 'free' } | { kind: 'plain'; offset: number } | { kind: 'packed'; container: number; index: number };

export interface ObjectTable {
  trailer: Dict;
  /** One more than the highest object number. */
  size: number;
  /** Written in one save, so that it holds nothing that a later save removed. */
  isSingleSave: boolean;
  locate(number: number): Location | undefined;
}

/** Rows for `count` objects from `first` on. They are read only when asked for. */
interface Run {
  first: number;
  count: number;
  row(index: number): Location | undefined;
}

interface Section {
  trailer: Dict;
  runs: Run[];
}

const FREE: Location = { kind: 'free' };
const TAIL_WINDOWS = [1024, 64 * 1024];
const direct = new Resolver();

/** Follows the cross-reference data from the end of the file. Throws "damaged" wherever it is not sound. */
export function* readObjectTable(file: BlockReader, base: number): Generator<void, ObjectTable> {
  const sections: Section[] = [];
  const offsets = new Set<number>();
  for (let offset: number | undefined = findStart(file); offset && !offsets.has(offset);) {
    offsets.add(offset);
    const section: Section = yield* readSection(file, base, offset);
    const hybrid = direct.number(section.trailer.get(N.XRefStm));
    sections.push(hybrid ? withHiddenObjects(section, readStreamSection(file, base, hybrid)) : section);
    offset = direct.number(section.trailer.get(N.Prev));
  }
  if (sections.length === 0) throw new PdfError('damaged');

  const size = sections.reduce(
    (most, { runs }) => runs.reduce((highest, run) => Math.max(highest, run.first + run.count), most),
    0,
  );
  // A file saved for fast web view has two sections, the first of which points forward.
  const [newest, older] = offsets;
  return {
    trailer: sections[0].trailer,
    size,
    isSingleSave: sections.length === 1 || (sections.length === 2 && older > newest),
    locate(number) {
      for (let index = 0; index < sections.length; index++) {
        const location = locateIn(sections[index].runs, number);
        if (location) return location;
      }
      return undefined;
    },
  };
}

function locateIn(runs: Run[], number: number): Location | undefined {
  for (let low = 0, high = runs.length - 1; low <= high;) {
    const middle = (low + high) >> 1;
    const run = runs[middle];
    if (number < run.first) high = middle - 1;
    else if (number >= run.first + run.count) low = middle + 1;
    else return run.row(number - run.first);
  }
  return undefined;
}

function findStart(file: BlockReader): number {
  for (const window of TAIL_WINDOWS) {
    const tail = file.text(Math.max(0, file.size - window), window);
    const keyword = tail.lastIndexOf('startxref');
    if (keyword < 0) continue;
    // Objects after the keyword belong to a save that was cut off.
    if (tail.includes(' obj', keyword)) break;
    return parseInt(tail.slice(keyword + 9, keyword + 64), 10);
  }
  throw new PdfError('damaged');
}

function checkedRun(first: number, count: number, row: Run['row']): Run {
  if (first + count > MAX_OBJECT_NUMBER + 1) throw new PdfError('too-many-objects');
  return { first, count, row };
}

const inOrder = (runs: Run[]): Run[] => runs.filter((run) => run.count > 0).sort((a, b) => a.first - b.first);

function* readSection(file: BlockReader, base: number, offset: number): Generator<void, Section> {
  const keyword = /^\s*xref/.exec(file.text(base + offset, 32));
  if (!keyword) return readStreamSection(file, base, offset);

  const runs: Run[] = [];
  for (let position = base + offset + keyword[0].length; ; yield) {
    const match = /^\s*(?:trailer|(\d+)[ \t]+(\d+)\s+(\d{10} \d{5} [nf]\s{1,3})?)/.exec(file.text(position, 96));
    if (!match) throw new PdfError('damaged');
    if (match[1] === undefined) {
      const trailer = readValue(file, position + match[0].length)?.value;
      if (!(trailer instanceof Dict)) throw new PdfError('damaged');
      return { trailer, runs: inOrder(runs) };
    }
    // Rows should be 20 bytes wide, but some writers use a shorter or longer line end.
    const width = match[3]?.length ?? 0;
    const start = position + match[0].length - width;
    runs.push(checkedRun(+match[1], +match[2], (index) => readRow(file, base, start + index * width)));
    position = start + +match[2] * width;
  }
}

function readRow(file: BlockReader, base: number, position: number): Location {
  const row = file.text(position, 18);
  const offset = +row.slice(0, 10);
  if (row[17] === 'f' || offset === 0) return FREE;
  // An unreadable row points nowhere, which makes the reader rebuild the table.
  return { kind: 'plain', offset: row[17] === 'n' && offset > 0 ? base + offset : file.size };
}

function readStreamSection(file: BlockReader, base: number, offset: number): Section {
  const header = readObjectHeader(file, base + offset);
  const parsed = header && readValue(file, header.end);
  if (parsed?.dataStart === undefined) throw new PdfError('damaged');
  const trailer = parsed.value as Dict;
  const integers = (items: ReturnType<Resolver['items']>): number[] => items.map((item) => direct.number(item) ?? -1);
  const widths = integers(direct.items(trailer.get(N.W)));
  const index = direct.array(trailer.get(N.Index));
  const ranges = index ? integers(index) : [0, direct.number(trailer.get(N.Size)) ?? -1];
  const isSound = [...widths, ...ranges].every((value) => Number.isInteger(value) && value >= 0);
  if (!isSound || widths.length < 3 || widths.some((width) => width > 8)) throw new PdfError('damaged');

  const [kindWidth, placeWidth, indexWidth] = widths;
  const rowWidth = kindWidth + placeWidth + indexWidth;
  const field = (start: number, width: number): number => {
    let value = 0;
    for (let at = start, end = start + width; at < end; at++) value = value * 256 + rows[at];
    return value;
  };
  const row = (start: number): Location => {
    const kind = kindWidth ? field(start, kindWidth) : 1;
    const place = field(start + kindWidth, placeWidth);
    if (kind === 2)
      return { kind: 'packed', container: place, index: field(start + rowWidth - indexWidth, indexWidth) };
    return kind === 1 && place > 0 ? { kind: 'plain', offset: base + place } : FREE;
  };
  const runs: Run[] = [];
  let rowCount = 0;
  for (let pair = 0; pair + 1 < ranges.length; pair += 2) {
    const firstRow = rowCount;
    runs.push(checkedRun(ranges[pair], ranges[pair + 1], (at) => row((firstRow + at) * rowWidth)));
    rowCount += ranges[pair + 1];
  }

  const length = measureStream(file, parsed.dataStart, direct.number(trailer.get(N.Length)));
  if (length === undefined) throw new PdfError('damaged');
  if (length > MAX_DECODED_BYTES) throw new PdfError('stream-too-large');
  const rows = decodeFilters(file.read(parsed.dataStart, length), trailer, direct).bytes;
  if (rows.length < rowCount * rowWidth) throw new PdfError('damaged');
  return { trailer, runs: inOrder(runs) };
}

/** Word and others list packed objects as free in the table, and give their places in a stream beside it. */
function withHiddenObjects(table: Section, stream: Section): Section {
  const count = [table, stream].reduce((most, { runs }) => {
    const last = runs[runs.length - 1];
    return last ? Math.max(most, last.first + last.count) : most;
  }, 0);
  const row = (number: number): Location | undefined => {
    const listed = locateIn(table.runs, number);
    return listed && listed !== FREE ? listed : (locateIn(stream.runs, number) ?? listed);
  };
  return { trailer: table.trailer, runs: [{ first: 0, count, row }] };
}
