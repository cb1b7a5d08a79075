import { PdfError } from '@/engine/errors';

/** Android, Node, iOS and browsers, in that order. None of the phone libraries has a code for it. */
const STORAGE_FULL = /ENOSPC|no space left|enough space|out of space|code=640|QuotaExceeded|SQLITE_FULL|disk is full/i;

/** The code of an Expo module's error, such as ERR_PICKER_CANCELLED. */
export const codeOf = (error: unknown): string => (error as { code?: string } | null)?.code ?? '';

export function toPdfError(error: unknown): PdfError {
  if (error instanceof PdfError) return error;
  return new PdfError(STORAGE_FULL.test(String(error)) ? 'no-space' : 'storage-failed');
}

/** Runs a call into storage so that it fails only with a PdfError. */
export async function withPdfErrors<T>(work: () => T | Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    throw toPdfError(error);
  }
}

export function throwIfCancelled(signal: { readonly aborted: boolean }): void {
  if (signal.aborted) throw new PdfError('cancelled');
}

/** For tidying whose failure costs nothing, because the next launch does it again. */
export async function attempt(work: Promise<unknown>): Promise<void> {
  await work.catch(() => undefined);
}
