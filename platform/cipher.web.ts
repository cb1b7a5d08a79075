import { cbc } from '@noble/ciphers/aes.js';
import { md5 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';

import type { Cipher } from '@/engine/contract';

const DIGESTS = { md5, sha256, sha384, sha512 };

/** WebCrypto is asynchronous, always pads, and has no MD5. */
export const cipher: Cipher = {
  digest: (name, data) => DIGESTS[name](data),
  encryptCbc: (key, iv, data) => cbc(key, iv, { disablePadding: true }).encrypt(data),
  decryptCbc: (key, iv, data) => cbc(key, iv, { disablePadding: true }).decrypt(data),
  randomBytes,
};
