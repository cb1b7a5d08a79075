import { PdfError } from '../errors';
import type { BlockReader } from './blockReader';

export interface FileHeader {
  /** Offsets in the file count from here. */
  offset: number;
  version: number;
  /** The start of the file is markup, so that a failure is best explained as a saved web page. */
  followsMarkup: boolean;
}

const HEAD_BYTES = 16 * 1024;
const MARKUP = /^(?:\xef\xbb\xbf|\xff\xfe|\xfe\xff)?\s*<[!?a-z]|<(?:!doctype html|html|head|body)\b/i;

export function readHeader(file: BlockReader): FileHeader {
  const offset = file.find('%PDF-', 0, HEAD_BYTES);
  const head = file.text(0, offset < 0 ? HEAD_BYTES : offset + 8);
  const lead = (offset < 0 ? head : head.slice(0, offset)).replace(/\0+/g, '');
  const followsMarkup = MARKUP.test(lead);
  if (offset >= 0) return { offset, version: parseFloat(head.slice(offset + 5, offset + 8)) || 1.7, followsMarkup };
  // Desktop readers open a file that has lost only its first line.
  if (/(?:^|[\r\n])\d+ \d+ obj/.test(lead.slice(0, 1024))) return { offset: 0, version: 1.7, followsMarkup };
  if (lead.trim() === '') throw new PdfError('empty');
  throw new PdfError(followsMarkup ? 'web-page' : 'not-pdf');
}
