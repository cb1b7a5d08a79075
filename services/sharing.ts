import type { ShareOutcome } from '@/platform/contracts';
import { shareStoredFile } from '@/platform/share';

import type { PdfDocument } from './library/document';

/** Opens the share sheet with "<name>.pdf". Call it straight from the tap. Rejects with a PdfError. */
export function shareDocument(document: PdfDocument): Promise<ShareOutcome> {
  return shareStoredFile(document.uri, document.name);
}
