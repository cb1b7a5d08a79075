import { strFromU8 } from 'fflate';

import { fromBinary, toBinary } from './bytes';
import { PDFHexString, PDFString, type PDFObject } from './pdfLib';

const ESCAPED: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f', '\n': '', '\r': '', '\r\n': '' };

const unescape = (_: string, escape: string): string =>
  ESCAPED[escape] ?? (escape[0] >= '0' && escape[0] <= '7' ? String.fromCharCode(parseInt(escape, 8) & 255) : escape);

/** The bytes of a string object, one character each. */
export function binaryOf(object: PDFObject | undefined): string | undefined {
  if (object instanceof PDFHexString) return toBinary(object.asBytes());
  if (!(object instanceof PDFString)) return undefined;
  const spelling = object.asString();
  return spelling.includes('\\') ? spelling.replace(/\\([0-7]{1,3}|\r\n|[^])/g, unescape) : spelling;
}

const ESCAPES: Record<string, string> = { '\r': '\\r', '\n': '\\n' };

export const stringOf = (binary: string): PDFString =>
  PDFString.of(binary.replace(/[\\()\r\n]/g, (character) => ESCAPES[character] ?? `\\${character}`));

/** Reads a text string in any of the standard's three encodings. */
export function textOf(object: PDFObject | undefined): string | undefined {
  const binary = binaryOf(object);
  if (binary === undefined) return undefined;
  return binary.startsWith('\xef\xbb\xbf') ? strFromU8(fromBinary(binary.slice(3))) : stringOf(binary).decodeText();
}

export const textString = (text: string): PDFObject =>
  /^[ -~]*$/.test(text) ? stringOf(text) : PDFHexString.fromText(text);
