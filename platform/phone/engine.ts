import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

import fontModule from '@/assets/fonts/NotoSans-Regular.ttf';
import { createPdfEngine } from '@/engine';
import type { EngineFiles } from '@/engine/contract';

import { cipher } from '../cipher';
import { toPdfError, withPdfErrors } from '../errors';
import { fileStorage } from '../fileStorage';
import { pause } from '../pause';
import { fileAt, openForReading } from './locations';

const files: EngineFiles = {
  openSource: (path) => withPdfErrors(() => openForReading(fileAt(path))),
  openSink: (path) =>
    withPdfErrors(() => {
      const file = fileAt(path);
      // iOS opens only a file that exists.
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        write(bytes: Uint8Array) {
          try {
            handle.writeBytes(bytes);
          } catch (error) {
            throw toPdfError(error);
          }
        },
        close: () => handle.close(),
      };
    }),
  remove: fileStorage.remove,
};

async function loadFont(): Promise<Uint8Array> {
  // In a release build this copies the font out of the app's own package.
  const { localUri, uri } = await Asset.fromModule(fontModule).downloadAsync();
  return new File(localUri ?? uri).bytes();
}

export const phoneEngine = createPdfEngine({ files, cipher, loadFont, pause });
