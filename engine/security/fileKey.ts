import type { Cipher } from '../contract';
import { fromBinary, joinBytes, sameBytes } from '../syntax/bytes';
import { spellingsOf } from './passwords';
import type { Protection } from './protection';
import { startRc4 } from './rc4';

type Role = 'user' | 'owner';

export const ZERO_IV = new Uint8Array(16);
const NOTHING = new Uint8Array(0);
const PADDING = fromBinary(
  '\x28\xbf\x4e\x5e\x4e\x75\x8a\x41\x64\x00\x4e\x56\xff\xfa\x01\x08\x2e\x2e\x00\xb6\xd0\x68\x3e\x80\x2f\x0c\xa9\xfe\x64\x53\x69\x7a',
);

/** The key, if the password is the user's or the owner's, or if the file opens with none. */
export function findFileKey(
  protection: Protection,
  password: string | undefined,
  cipher: Cipher,
): Uint8Array | undefined {
  const given =
    password && (keyFor('user', password, protection, cipher) ?? keyFor('owner', password, protection, cipher));
  return given || keyFor('user', '', protection, cipher);
}

/** A file that anyone can open is protected by its restrictions alone, and lifting those is for its owner. */
export const mayRemoveProtection = (protection: Protection, password: string | undefined, cipher: Cipher): boolean =>
  !keyFor('user', '', protection, cipher) ||
  [password ?? '', ''].some((candidate) => keyFor('owner', candidate, protection, cipher));

function keyFor(role: Role, password: string, protection: Protection, cipher: Cipher): Uint8Array | undefined {
  for (const bytes of password ? spellingsOf(password, protection.revision) : [NOTHING]) {
    const key =
      protection.revision >= 5
        ? unwrapKey(role, bytes, protection, cipher)
        : deriveKey(role === 'user' ? bytes : userPasswordFromOwner(bytes, protection, cipher), protection, cipher);
    if (key) return key;
  }
  return undefined;
}

/** ISO 32000-2, algorithm 2.A. */
function unwrapKey(role: Role, password: Uint8Array, protection: Protection, cipher: Cipher): Uint8Array | undefined {
  const [stored, wrapped, userHash] =
    role === 'user'
      ? [protection.userHash, protection.userWrappedKey, NOTHING]
      : [protection.ownerHash, protection.ownerWrappedKey, protection.userHash.subarray(0, 48)];
  const hashWith = (salt: Uint8Array): Uint8Array =>
    hashPassword(password, salt, userHash, protection.revision, cipher);
  if (!sameBytes(hashWith(stored.subarray(32, 40)), stored.subarray(0, 32))) return undefined;
  return cipher.decryptCbc(hashWith(stored.subarray(40, 48)), ZERO_IV, wrapped);
}

/** Algorithm 2.B. Revision 5 stops after the first hash. */
export function hashPassword(
  password: Uint8Array,
  salt: Uint8Array,
  userHash: Uint8Array,
  revision: number,
  cipher: Cipher,
): Uint8Array {
  let hash = cipher.digest('sha256', joinBytes(password, salt, userHash));
  for (let round = 0, lastByte = 0; revision > 5 && (round < 64 || lastByte > round - 32); round++) {
    const unit = joinBytes(password, hash, userHash);
    const repeated = new Uint8Array(unit.length * 64);
    repeated.set(unit);
    for (let filled = unit.length; filled < repeated.length; filled *= 2) repeated.copyWithin(filled, 0, filled);
    const mixed = cipher.encryptCbc(hash.subarray(0, 16), hash.subarray(16, 32), repeated);
    const choice = mixed.subarray(0, 16).reduce((sum, byte) => sum + byte, 0) % 3;
    hash = cipher.digest((['sha256', 'sha384', 'sha512'] as const)[choice], mixed);
    lastByte = mixed[mixed.length - 1];
  }
  return hash.subarray(0, 32);
}

const padded = (password: Uint8Array): Uint8Array => joinBytes(password, PADDING).subarray(0, 32);

export const littleEndian = (value: number): Uint8Array => Uint8Array.of(value, value >> 8, value >> 16, value >> 24);

function stretch(seed: Uint8Array, keptBytes: number, { revision, keyBytes }: Protection, cipher: Cipher): Uint8Array {
  let hash = cipher.digest('md5', seed);
  for (let round = 0; revision > 2 && round < 50; round++) hash = cipher.digest('md5', hash.subarray(0, keptBytes));
  return hash.subarray(0, keyBytes);
}

/** The rounds only XOR with key streams, so the same steps both apply and undo them. */
function rc4Rounds(key: Uint8Array, data: Uint8Array, revision: number): Uint8Array {
  let result = data;
  for (let round = 0; round < (revision > 2 ? 20 : 1); round++) {
    result = startRc4(Uint8Array.from(key, (byte) => byte ^ round))(result);
  }
  return result;
}

/** Algorithms 2 and 6. */
function deriveKey(password: Uint8Array, protection: Protection, cipher: Cipher): Uint8Array | undefined {
  const { revision, fileId } = protection;
  const seed = joinBytes(
    padded(password),
    protection.ownerHash.subarray(0, 32),
    littleEndian(protection.permissions),
    fileId,
    protection.encryptsMetadata ? NOTHING : littleEndian(-1),
  );
  const key = stretch(seed, protection.keyBytes, protection, cipher);
  const proof = rc4Rounds(key, revision > 2 ? cipher.digest('md5', joinBytes(PADDING, fileId)) : PADDING, revision);
  return sameBytes(proof.subarray(0, 16), protection.userHash.subarray(0, 16)) ? key : undefined;
}

/** Algorithm 7. */
function userPasswordFromOwner(password: Uint8Array, protection: Protection, cipher: Cipher): Uint8Array {
  // The standard rehashes all 16 bytes here, but Acrobat, and so everyone, only as many as the key has.
  const key = stretch(padded(password), protection.keyBytes, protection, cipher);
  return rc4Rounds(key, protection.ownerHash.subarray(0, 32), protection.revision);
}
