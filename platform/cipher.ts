import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'react-native-quick-crypto';

import type { Cipher } from '@/engine/contract';

/** The library returns Buffers, whose `slice` shares memory where a Uint8Array's copies. */
const plain = (bytes: Uint8Array) => new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Without padding, update() returns every block, so final() has nothing to add. */
const cbc =
  (create: typeof createCipheriv | typeof createDecipheriv): Cipher['encryptCbc'] =>
  (key, iv, data) =>
    plain(
      create(`aes-${key.length * 8}-cbc`, key, iv)
        .setAutoPadding(false)
        .update(data),
    );

export const cipher: Cipher = {
  digest: (name, data) => plain(createHash(name).update(data).digest()),
  encryptCbc: cbc(createCipheriv),
  decryptCbc: cbc(createDecipheriv),
  randomBytes: (length) => plain(randomBytes(length)),
};
