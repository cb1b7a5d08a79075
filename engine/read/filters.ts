import { Inflate, inflateSync } from 'fflate';

import { PdfError } from '../errors';
import { MAX_DECODED_BYTES, MAX_LEGACY_GROWTH_BYTES } from '../limits';
import { joinAll } from '../syntax/bytes';
import { N } from '../syntax/names';
import { dictOf, type Dict } from '../syntax/objects';
import { decodePDFRawStream, PDFRawStream, type PDFName } from '../syntax/pdfLib';
import { inflatesPast } from './inflatedSize';
import type { Resolver } from './resolver';

/** Deflate expands at most a thousandfold, so one step adds at most 4 MB. */
const INFLATE_STEP = 4096;
const WATCHED_STEP = 1024;
const SUSPICIOUS_BYTES = 2 * 1024 * 1024;
const SMALL_INPUT_BYTES = 16 * 1024;
const scratch = new Uint8Array(256 * 1024);

export interface Decoded {
  bytes: Uint8Array;
  /** False if the data broke off or was stopped, leaving only its start. */
  isWhole: boolean;
}

/** Sees Flate data as it is inflated, and returns true to stop there. */
export type Watcher = (part: Uint8Array) => boolean;

/** Undoes the filters of a stream's (decrypted) data. */
export function decodeFilters(data: Uint8Array, dict: Dict, objects: Resolver, watcher?: Watcher): Decoded {
  const allParameters = objects.oneOrMany(dict.get(N.DecodeParms));
  let decoded: Decoded = { bytes: data, isWhole: true };
  objects.oneOrMany(dict.get(N.Filter)).forEach((entry, index, filters) => {
    const filter = objects.name(entry);
    if (!filter || filter === N.Crypt) return;
    const parameters = objects.dict(allParameters[index]);
    const setting = (key: PDFName, standard: number): number => objects.number(parameters?.get(key)) ?? standard;
    const isFlate = filter === N.FlateDecode || filter === N.Fl;
    const isFinalForm = index === filters.length - 1 && !parameters;
    const { bytes, isWhole } = isFlate
      ? inflate(decoded.bytes, isFinalForm ? watcher : undefined)
      : decodeRare(decoded.bytes, filter, parameters);
    const pixelBits = setting(N.Colors, 1) * setting(N.BitsPerComponent, 8);
    decoded = {
      bytes: undoPredictor(bytes, setting(N.Predictor, 1), pixelBits, setting(N.Columns, 1)),
      isWhole: isWhole && decoded.isWhole,
    };
  });
  return decoded;
}

export const hasZlibHeader = (bytes: Uint8Array): boolean =>
  (bytes[0] & 0x0f) === 8 && ((bytes[0] << 8) | bytes[1]) % 31 === 0;

function inflate(zlib: Uint8Array, watcher: Watcher | undefined): Decoded {
  const data = hasZlibHeader(zlib) ? zlib.subarray(2) : zlib;
  const small = data.length <= (watcher ? 2 * WATCHED_STEP : SMALL_INPUT_BYTES) ? inflateSmall(data) : undefined;
  if (small) return { bytes: small, isWhole: true };

  const parts: Uint8Array[] = [];
  let size = 0;
  let isStopped = false;
  let isMeasured = data.length * 1032 < MAX_DECODED_BYTES;
  const inflater = new Inflate((part) => {
    parts.push(part);
    size += part.length;
    isStopped = watcher?.(part) ?? false;
  });
  const step = watcher ? WATCHED_STEP : INFLATE_STEP;
  for (let start = 0; start < data.length && !isStopped; start += step) {
    try {
      inflater.push(data.subarray(start, start + step));
    } catch {
      return { bytes: joinAll(parts), isWhole: false };
    }
    if (isMeasured || size < SUSPICIOUS_BYTES) continue;
    if (inflatesPast(data, MAX_DECODED_BYTES)) throw new PdfError('stream-too-large');
    isMeasured = true;
  }
  return { bytes: joinAll(parts), isWhole: !isStopped };
}

/** Most streams are small and sound. A reused buffer spares them the 160 KB that each inflater allocates. */
function inflateSmall(data: Uint8Array): Uint8Array | undefined {
  try {
    const bytes = inflateSync(data, { out: scratch });
    return bytes.length < scratch.length ? bytes.slice() : undefined;
  } catch {
    return undefined;
  }
}

/** LZW, run-length and the two ASCII encodings. */
function decodeRare(data: Uint8Array, filter: PDFName, parameters: Dict | undefined): Decoded {
  const parts: Uint8Array[] = [];
  const limit = data.length + MAX_LEGACY_GROWTH_BYTES;
  let size = 0;
  try {
    const stream = decodePDFRawStream(PDFRawStream.of(dictOf({ Filter: filter, DecodeParms: parameters }), data));
    for (let part; size <= limit && (part = stream.getBytes(16384)).length > 0; size += part.length) {
      parts.push(new Uint8Array(part));
    }
  } catch {
    return { bytes: joinAll(parts), isWhole: false };
  }
  if (size > limit) throw new PdfError('stream-too-large');
  return { bytes: joinAll(parts), isWhole: true };
}

/** PNG predictors tag each row with its method. TIFF's has no tags, and equals PNG's "left" for 8-bit samples. */
function undoPredictor(bytes: Uint8Array, predictor: number, pixelBits: number, columns: number): Uint8Array {
  const width = Math.ceil((pixelBits * columns) / 8);
  if (predictor < 2 || !(width > 0) || width > bytes.length) return bytes;
  const tagBytes = predictor === 2 ? 0 : 1;
  const pixel = Math.ceil(pixelBits / 8);
  // A row of zeros comes first, so that every row has one above it.
  const rows = new Uint8Array((Math.floor(bytes.length / (width + tagBytes)) + 1) * width);
  for (let from = 0, to = width; to < rows.length;) {
    const method = tagBytes ? bytes[from++] : 1;
    const rowStart = to;
    const rowEnd = to + width;
    if (method === 2) {
      for (; to < rowEnd; to++) rows[to] = bytes[from++] + rows[to - width];
      continue;
    }
    for (; to < rowEnd; to++) {
      const hasLeft = to - rowStart >= pixel;
      const left = hasLeft ? rows[to - pixel] : 0;
      const up = rows[to - width];
      const corner = hasLeft ? rows[to - width - pixel] : 0;
      const guess = method === 1 ? left : method === 3 ? (left + up) >> 1 : method === 4 ? paeth(left, up, corner) : 0;
      rows[to] = bytes[from++] + guess;
    }
  }
  return rows.subarray(width);
}

function paeth(left: number, up: number, corner: number): number {
  const fromLeft = Math.abs(up - corner);
  const fromUp = Math.abs(left - corner);
  const fromCorner = Math.abs(left + up - 2 * corner);
  return fromLeft <= fromUp && fromLeft <= fromCorner ? left : fromUp <= fromCorner ? up : corner;
}
