import { File } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { ShareStoredFile } from './contracts';
import { cutText } from './cutText';
import { attempt, withPdfErrors } from './errors';
import { fileStorage } from './fileStorage';
import { shareFolderOf } from './paths';
import { fileAt, folderAt } from './phone/locations';
import { PDF_MIME_TYPE } from './picking';

/** File systems allow 255 bytes for a name, extension included. */
const NAME_MAX_BYTES = 250;
const utf8Length = (text: string) => encodeURIComponent(text.normalize('NFD')).replace(/%../g, '_').length;

/** A second tap while a copy is being made would otherwise open a second sheet. */
const preparing = new Set<string>();

/** The sheet shows a file under its name on disk. The copy outlives the sheet, as the other app may read it later. */
async function copyUnderName(path: string, name: string): Promise<File> {
  const folder = folderAt(shareFolderOf(path));
  // As a separate argument the name would keep its brackets, which Android's URI parser refuses.
  const copy = new File(`${folder.uri}${encodeURIComponent(cutText(name, NAME_MAX_BYTES, utf8Length))}.pdf`);
  if (copy.exists) return copy;
  try {
    folder.create({ idempotent: true });
    await fileAt(path).copy(copy);
    return copy;
  } catch (error) {
    await attempt(fileStorage.remove(shareFolderOf(path)));
    throw error;
  }
}

export const shareStoredFile: ShareStoredFile = (path, name) =>
  withPdfErrors(async () => {
    if (!(await isAvailableAsync())) return 'unavailable';
    if (preparing.has(path)) return 'handed-over';
    preparing.add(path);
    const copy = await copyUnderName(path, name).finally(() => preparing.delete(path));
    return shareAsync(copy.uri, { mimeType: PDF_MIME_TYPE, UTI: 'com.adobe.pdf', dialogTitle: name }).then(
      () => 'handed-over' as const,
      (error: { code?: string }) => (error.code === 'ERR_SHARING_IN_PROGRESS' ? 'handed-over' : 'unavailable'),
    );
  });
