import { skipBlanks } from '../syntax/characters';
import { Dict, FileStream } from '../syntax/objects';
import { Parser } from '../syntax/parser';
import { PDFNull, type PDFObject } from '../syntax/pdfLib';
import type { BlockReader } from './blockReader';

const FIRST_WINDOW = 256;
/** Room after a value to see "stream", or the rest of a reference. */
const LOOKAHEAD = 24;
/** A value that is still open after this many bytes and an "endobj" has lost its closing bracket. */
const RUNAWAY_BYTES = 1024 * 1024;
const LARGEST_WINDOW = 64 * 1024 * 1024;

export interface ParsedValue {
  value: PDFObject;
  end: number;
  /** Where stream data starts, if the value is followed by any. */
  dataStart: number | undefined;
}

/** Parses the value at `position`, reading as little as it can. Undefined if the value never ends. */
export function readValue(
  file: BlockReader,
  position: number,
  decryptString?: (string: PDFObject) => PDFObject,
  largestWindow = LARGEST_WINDOW,
): ParsedValue | undefined {
  for (let window = FIRST_WINDOW; window <= largestWindow; window *= 6) {
    const bytes = file.read(position, window);
    const isLast = bytes.length < window;
    const parser = new Parser(bytes, decryptString);
    const value = parser.value() ?? PDFNull;
    const next = skipBlanks(bytes, parser.position);
    if (!parser.ranOut && (isLast || next + LOOKAHEAD < window)) {
      const isStream = value instanceof Dict && parser.text.startsWith('stream', next);
      const dataStart = isStream ? position + afterLineEnd(bytes, next + 6) : undefined;
      return { value, end: position + parser.position, dataStart };
    }
    if (isLast || (window > RUNAWAY_BYTES && parser.text.includes('endobj'))) break;
  }
  return undefined;
}

function afterLineEnd(bytes: Uint8Array, start: number): number {
  let index = start;
  while (bytes[index] === 0x20 || bytes[index] === 0x09) index++;
  if (bytes[index] === 0x0d) return index + (bytes[index + 1] === 0x0a ? 2 : 1);
  return bytes[index] === 0x0a ? index + 1 : index;
}

export interface ObjectHeader {
  number: number;
  generation: number;
  end: number;
}

const OBJECT_HEADER = /^(?:[\0\s]|%[^\r\n]*[\r\n])*(\d+)[\0\s]+(\d+)[\0\s]*obj/;

export function readObjectHeader(file: BlockReader, position: number): ObjectHeader | undefined {
  const match = OBJECT_HEADER.exec(file.text(position, 64));
  return match ? { number: +match[1], generation: +match[2], end: position + match[0].length } : undefined;
}

export function asFileObject({ value, dataStart }: ParsedValue, { number, generation }: ObjectHeader): PDFObject {
  return dataStart === undefined ? value : new FileStream(value as Dict, dataStart, number, generation);
}

const STREAM_END = /^[\0\s]*end(?:stream|obj\b)/;

/** The true length of a stream's data, whatever its dictionary claims. Undefined if the file ends first. */
export function measureStream(file: BlockReader, start: number, claimed: number | undefined): number | undefined {
  if (claimed !== undefined && claimed >= 0 && Number.isInteger(claimed)) {
    if (STREAM_END.test(file.text(start + claimed, 24))) return claimed;
  }
  // An attached PDF stored as it is has "endstream" keywords of its own.
  const attachedEnd = file.text(start, 5) === '%PDF-' ? endOfAttachedPdf(file, start) : start;
  for (let hit = file.find('end', attachedEnd); hit >= 0; hit = file.find('end', hit + 3)) {
    if (!STREAM_END.test(file.text(hit, 12))) continue;
    const lineEnd = /\r?\n$|\r$/.exec(file.text(Math.max(start, hit - 2), Math.min(2, hit - start)));
    return hit - start - (lineEnd?.[0].length ?? 0);
  }
  return undefined;
}

/** For each file, the point from which a search has already found nothing. */
const searchedFrom = new WeakMap<BlockReader, number>();

function endOfAttachedPdf(file: BlockReader, start: number): number {
  if (start >= (searchedFrom.get(file) ?? Infinity)) return start;
  for (let hit = file.find('%%EOF', start); hit >= 0; hit = file.find('%%EOF', hit + 5)) {
    if (/^%%EOF\s*endstream/.test(file.text(hit, 32))) return hit;
  }
  searchedFrom.set(file, start);
  return start;
}
