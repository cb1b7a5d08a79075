import type { PdfErrorReason } from '@/engine/errors';
import { attempt, toPdfError } from '@/platform/errors';
import { pdfEngine } from '@/platform/pdfEngine';

import { recordPageCount } from './library/changes';
import type { PdfDocument } from './library/document';

export type PasswordCheck =
  | { kind: 'right'; pageCount: number }
  | { kind: 'wrong' }
  /** The file itself is at fault, which may show only once it is decrypted. */
  | { kind: 'failed'; reason: PdfErrorReason };

/** Never rejects. The right password also fills in a page count that the file was hiding. */
export async function checkPassword(document: PdfDocument, password: string): Promise<PasswordCheck> {
  try {
    const { pageCount, needsPassword } = await pdfEngine.inspect({ path: document.uri, password });
    if (needsPassword || pageCount === null) return { kind: 'wrong' };
    if (pageCount !== document.pageCount) await attempt(recordPageCount(document.id, pageCount));
    return { kind: 'right', pageCount };
  } catch (error) {
    const { code, reason } = toPdfError(error);
    return code === 'WRONG_PASSWORD' ? { kind: 'wrong' } : { kind: 'failed', reason };
  }
}
