import { fileAt } from './browser/opfs';
import type { ShareStoredFile } from './contracts';
import { withPdfErrors } from './errors';
import { PDF_MIME_TYPE } from './picking';

/** The download reads from the URL after the click has returned. */
const URL_LIFETIME_MS = 60_000;
/** The user closed the sheet, or one is open already. */
const NO_RETRY_ERRORS = ['AbortError', 'InvalidStateError'];

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), URL_LIFETIME_MS);
}

export const shareStoredFile: ShareStoredFile = (path, name) =>
  withPdfErrors(async () => {
    const files = [new File([await fileAt(path)], `${name}.pdf`, { type: PDF_MIME_TYPE })];
    if (navigator.canShare?.({ files })) {
      // Browsers also refuse files above a size of their own choosing.
      const isRefused = await navigator.share({ files }).catch((error: Error) => !NO_RETRY_ERRORS.includes(error.name));
      if (!isRefused) return 'handed-over';
    }
    download(files[0]);
    return 'downloaded';
  });
