import { File } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { ShareOutcome, ShareStoredFile } from './contracts';
import { cutText } from './cutText';
import { attempt, codeOf, withPdfErrors } from './errors';
import { fileStorage } from './fileStorage';
import { shareFolderOf } from './paths';
import { fileAt, folderAt } from './phone/locations';
import { createDoubleTapGuard, PDF_MIME_TYPE } from './picking';

/** File systems allow 255 bytes for a name, extension included. */
const NAME_MAX_BYTES = 250;
const utf8Length = (text: string) => encodeURIComponent(text.normalize('NFD')).replace(/%../g, '_').length;

/** Two taps on one file share its copy, so that neither hands over half of it. */
const copiesUnderWay = new Map<string, Promise<File>>();
const guard = createDoubleTapGuard(1000);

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

async function openSheet(copy: File, name: string): Promise<ShareOutcome> {
  try {
    await guard(() => shareAsync(copy.uri, { mimeType: PDF_MIME_TYPE, UTI: 'com.adobe.pdf', dialogTitle: name }));
    return 'handed-over';
  } catch (error) {
    return codeOf(error) === 'ERR_SHARING_IN_PROGRESS' ? 'handed-over' : 'unavailable';
  }
}

export const shareStoredFile: ShareStoredFile = (path, name) =>
  withPdfErrors(async () => {
    if (!(await isAvailableAsync())) return 'unavailable';
    const copy = copiesUnderWay.get(path) ?? copyUnderName(path, name).finally(() => copiesUnderWay.delete(path));
    copiesUnderWay.set(path, copy);
    return openSheet(await copy, name);
  });
