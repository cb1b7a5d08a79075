import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import { closeSync, fstatSync, openSync, readFileSync, readSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Cipher, EngineFiles, EngineHost } from '../engine/contract';
import { PdfError } from '../engine/errors';

const aesFor = (key: Uint8Array): string => `aes-${key.length * 8}-cbc`;

export const nodeCipher: Cipher = {
  digest: (name, data) => createHash(name).update(data).digest(),
  encryptCbc: (key, iv, data) => createCipheriv(aesFor(key), key, iv).setAutoPadding(false).update(data),
  decryptCbc: (key, iv, data) => createDecipheriv(aesFor(key), key, iv).setAutoPadding(false).update(data),
  randomBytes,
};

export const nodeFiles: EngineFiles = {
  async openSource(path) {
    const file = openSync(path, 'r');
    return {
      size: fstatSync(file).size,
      read(position, length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, readSync(file, bytes, 0, length, position));
      },
      close: () => closeSync(file),
    };
  },
  async openSink(path) {
    const file = openSync(path, 'w');
    return {
      write(bytes) {
        try {
          writeFileSync(file, bytes);
        } catch (error) {
          throw (error as NodeJS.ErrnoException).code === 'ENOSPC' ? new PdfError('no-space') : error;
        }
      },
      close: () => closeSync(file),
    };
  },
  remove: async (path) => rmSync(path, { force: true }),
};

/** The engine's host for tests and the benchmark driver. */
export const nodeHost: EngineHost = {
  files: nodeFiles,
  cipher: nodeCipher,
  loadFont: async () => new Uint8Array(readFileSync(join(__dirname, '../assets/fonts/NotoSans-Regular.ttf'))),
  pause: () => new Promise((resolve) => setImmediate(resolve)),
};
