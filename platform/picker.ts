import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { IncomingFile, Picker } from './contracts';
import { codeOf } from './errors';
import { scanFolder } from './phone/folderScan';
import { adoptTemporaryCopy, incomingFile, incomingUnnamedFile } from './phone/incoming';
import { createDoubleTapGuard, PDF_MIME_TYPE } from './picking';

/** A system picker can take a couple of seconds to cover the screen. */
const guard = createDoubleTapGuard(3000);

const CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickWithDocumentPicker(multiple: boolean): Promise<IncomingFile[] | null> {
  // The library's own copy runs on the UI thread, and one bad file would fail the whole pick.
  const { assets } = await getDocumentAsync({ type: PDF_MIME_TYPE, multiple, copyToCacheDirectory: false });
  const take = Platform.OS === 'ios' ? adoptTemporaryCopy : incomingFile;
  const files = assets?.map(async ({ uri, name, size }) =>
    take(uri, { name: name ?? '', size: size && size > 0 ? size : null, folder: '' }),
  );
  return files ? Promise.all(files) : null;
}

/** After one pick that never answered, expo-document-picker refuses every other. This picker has its own state. */
async function pickWithSpare(multiple: boolean): Promise<IncomingFile[] | null> {
  const { result } = await (multiple
    ? File.pickFileAsync({ mimeTypes: [PDF_MIME_TYPE], multipleFiles: true })
    : File.pickFileAsync({ mimeTypes: [PDF_MIME_TYPE] }));
  if (!result) return null;
  const files = [result].flat().map(async ({ uri, name, size }) => {
    return Platform.OS === 'ios' ? adoptTemporaryCopy(uri, { name, size, folder: '' }) : incomingUnnamedFile(uri);
  });
  return Promise.all(files);
}

export const picker: Picker = {
  chooseFiles: (multiple) =>
    guard(() =>
      pickWithDocumentPicker(multiple).catch((error: unknown) =>
        codeOf(error) === 'ERR_PICKING_IN_PROGRESS' ? pickWithSpare(multiple) : Promise.reject(error),
      ),
    ),

  async chooseFolder() {
    const folder = await guard(() => Directory.pickDirectoryAsync()).catch((error: unknown) =>
      CANCEL_CODES.includes(codeOf(error)) ? null : Promise.reject(error),
    );
    return folder && scanFolder(folder);
  },
};
