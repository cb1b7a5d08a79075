import type { Cipher } from '../contract';
import { PdfError } from '../errors';
import { fromBinary, joinBytes, toBinary } from '../syntax/bytes';
import type { Chunks } from '../syntax/chunks';
import { N } from '../syntax/names';
import { dictOf, type Dict } from '../syntax/objects';
import { PDFNumber, type PDFObject } from '../syntax/pdfLib';
import { binaryOf, stringOf } from '../syntax/strings';
import { AES_BLOCK } from './decryptor';
import { hashPassword, littleEndian, ZERO_IV } from './fileKey';
import { preparePassword } from './passwords';

const REVISION = 6;
const ALL_PERMISSIONS = -4;
const VECTORS_PER_DRAW = 256;

/** AES-256 with one password for both user and owner. */
export class Encryptor {
  readonly dict: Dict;
  private readonly key: Uint8Array;
  private vectors: Uint8Array = new Uint8Array(0);

  constructor(
    password: string,
    private readonly cipher: Cipher,
  ) {
    const prepared = preparePassword(password);
    // A password of invisible characters would give a file that opens for anyone.
    if (prepared.length === 0) throw new PdfError('password-missing');
    this.key = cipher.randomBytes(32);

    // ISO 32000-2, algorithms 8 to 10.
    const wrap = (userHash: Uint8Array): [hash: Uint8Array, wrappedKey: Uint8Array] => {
      const salts = cipher.randomBytes(16);
      const hashWith = (salt: Uint8Array): Uint8Array => hashPassword(prepared, salt, userHash, REVISION, cipher);
      const wrappedKey = cipher.encryptCbc(hashWith(salts.subarray(8)), ZERO_IV, this.key);
      return [joinBytes(hashWith(salts.subarray(0, 8)), salts), wrappedKey];
    };
    const [userHash, userKey] = wrap(new Uint8Array(0));
    const [ownerHash, ownerKey] = wrap(userHash);
    const permissions = joinBytes(
      littleEndian(ALL_PERMISSIONS),
      littleEndian(-1),
      fromBinary('Tadb'),
      cipher.randomBytes(4),
    );
    const string = (bytes: Uint8Array): PDFObject => stringOf(toBinary(bytes));
    this.dict = dictOf({
      Filter: N.Standard,
      V: PDFNumber.of(5),
      R: PDFNumber.of(REVISION),
      Length: PDFNumber.of(256),
      P: PDFNumber.of(ALL_PERMISSIONS),
      CF: dictOf({ StdCF: dictOf({ CFM: N.AESV3, AuthEvent: N.DocOpen, Length: PDFNumber.of(32) }) }),
      StmF: N.StdCF,
      StrF: N.StdCF,
      U: string(userHash),
      UE: string(userKey),
      O: string(ownerHash),
      OE: string(ownerKey),
      Perms: string(cipher.encryptCbc(this.key, ZERO_IV, permissions)),
    });
  }

  readonly string = (string: PDFObject): PDFObject => {
    const vector = this.nextVector();
    const sealed = this.cipher.encryptCbc(this.key, vector, withPadding(fromBinary(binaryOf(string) ?? '')));
    return stringOf(toBinary(vector) + toBinary(sealed));
  };

  /** Every part of `plain` but the last must be whole blocks. */
  stream(plain: Chunks): Chunks {
    let vector: Uint8Array | undefined;
    let remaining = plain.length;
    let isDone = false;
    return {
      length: (Math.floor(plain.length / AES_BLOCK) + 2) * AES_BLOCK,
      next: () => {
        if (!vector) return (vector = this.nextVector());
        if (isDone) return undefined;
        const part = plain.next() ?? new Uint8Array(0);
        remaining -= part.length;
        isDone = remaining === 0;
        const sealed = this.cipher.encryptCbc(this.key, vector, isDone ? withPadding(part) : part);
        vector = sealed.subarray(-AES_BLOCK);
        return sealed;
      },
    };
  }

  private nextVector(): Uint8Array {
    if (this.vectors.length === 0) this.vectors = this.cipher.randomBytes(AES_BLOCK * VECTORS_PER_DRAW);
    const vector = this.vectors.subarray(0, AES_BLOCK);
    this.vectors = this.vectors.subarray(AES_BLOCK);
    return vector;
  }
}

function withPadding(bytes: Uint8Array): Uint8Array {
  const padding = AES_BLOCK - (bytes.length % AES_BLOCK);
  const padded = new Uint8Array(bytes.length + padding);
  padded.set(bytes);
  return padded.fill(padding, bytes.length);
}
