import { FREE_SPACE_FACTOR } from '@/constants/limits';
import { PdfError } from '@/engine/errors';
import { fileStorage } from '@/platform/fileStorage';

export async function requireSpaceFor(estimatedBytes: number): Promise<void> {
  if ((await fileStorage.freeBytes()) < FREE_SPACE_FACTOR * estimatedBytes) throw new PdfError('no-space');
}
