export const PDF_MIME_TYPE = 'application/pdf';
/** Readers look this far into a file for its header. */
export const HEADER_SEARCH_BYTES = 1024;

/**
 * Whether a file met in a folder is worth offering; the import decides by content. Only files with no extension are
 * opened, since opening a cloud file downloads it.
 */
export async function isLikelyPdf(name: string, readStart: () => Promise<Uint8Array>): Promise<boolean> {
  // macOS leaves a "._" twin beside each file on a memory stick.
  if (name.startsWith('._')) return false;
  if (/\.pdf$/i.test(name)) return true;
  if (/\.[a-z][a-z\d]{1,4}$/i.test(name)) return false;
  return readStart().then(
    (start) => String.fromCharCode(...start).includes('%PDF-'),
    () => false,
  );
}

export const joinFolder = (parent: string, name: string): string => (parent ? `${parent}/${name}` : name);

/**
 * Makes a double tap open one picker or sheet. It goes by time, not by waiting for the answer, so that one that never
 * answers does not block the next.
 */
export function createDoubleTapGuard(windowMs: number): <T>(open: () => Promise<T>) => Promise<T | null> {
  let latest: { openedAt: number } | undefined;
  return async (open) => {
    if (latest && Math.abs(Date.now() - latest.openedAt) < windowMs) return null;
    const pick = (latest = { openedAt: Date.now() });
    try {
      return await open();
    } finally {
      if (latest === pick) latest = undefined;
    }
  };
}
