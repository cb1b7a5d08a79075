import type { Cipher } from '../contract';
import type { Resolver } from '../read/resolver';
import { fromBinary, joinBytes, toBinary } from '../syntax/bytes';
import { chunksOf, type Chunks, type ReadRange } from '../syntax/chunks';
import { N } from '../syntax/names';
import type { FileStream } from '../syntax/objects';
import type { PDFObject } from '../syntax/pdfLib';
import { binaryOf, stringOf } from '../syntax/strings';
import { littleEndian } from './fileKey';
import type { Method, Protection } from './protection';
import { startRc4 } from './rc4';

export const AES_BLOCK = 16;
const AES_SALT = fromBinary('sAlT');
/** RC4 runs in JavaScript, so smaller parts keep the time between rests short. */
const RC4_CHUNK_BYTES = 32 * 1024;

export class Decryptor {
  constructor(
    private readonly protection: Protection,
    private readonly fileKey: Uint8Array,
    private readonly cipher: Cipher,
  ) {}

  /** Decrypts the strings of one object. */
  strings(number: number, generation: number): ((string: PDFObject) => PDFObject) | undefined {
    const method = this.protection.stringMethod;
    if (method === 'none') return undefined;
    let key: Uint8Array | undefined;
    return (string) => {
      key ??= this.objectKey(method, number, generation);
      const bytes = fromBinary(binaryOf(string) ?? '');
      if (method === 'rc4') return stringOf(toBinary(startRc4(key)(bytes)));
      // Too short to be AES: some writers leave such strings as they are.
      if (bytes.length < AES_BLOCK) return string;
      return stringOf(toBinary(withoutPadding(this.aesBlocks(key, bytes))));
    };
  }

  /** Undefined if this stream is stored unencrypted. */
  stream(
    stream: FileStream,
    objects: Resolver,
    read: ReadRange,
    length: number,
    chunkBytes: number,
  ): Chunks | undefined {
    const method = this.methodFor(stream, objects);
    if (method === 'none') return undefined;
    const key = this.objectKey(method, stream.number, stream.generation);
    if (method === 'rc4') {
      const decipher = startRc4(key);
      return chunksOf(length, RC4_CHUNK_BYTES, (start, end) => decipher(read(start, end)));
    }
    // The last part comes first, because its padding settles the length.
    const lastStart = Math.floor(Math.max(0, length - 2 * AES_BLOCK) / chunkBytes) * chunkBytes;
    const last = withoutPadding(this.aesBlocks(key, read(lastStart, length)));
    return chunksOf(lastStart + last.length, chunkBytes, (start, end) =>
      start === lastStart ? last : this.aesBlocks(key, read(start, end + AES_BLOCK)),
    );
  }

  private methodFor({ dict }: FileStream, objects: Resolver): Method {
    const { protection } = this;
    if (objects.name(objects.oneOrMany(dict.get(N.Filter))[0]) === N.Crypt) {
      const parameters = objects.dict(objects.oneOrMany(dict.get(N.DecodeParms))[0]);
      return protection.namedMethods.get(objects.name(parameters?.get(N.Name))) ?? 'none';
    }
    const type = dict.get(N.Type);
    if (type === N.XRef || (type === N.Metadata && !protection.encryptsMetadata)) return 'none';
    return type === N.EmbeddedFile ? protection.attachmentMethod : protection.streamMethod;
  }

  /** ISO 32000-2, algorithm 1. */
  private objectKey(method: Method, number: number, generation: number): Uint8Array {
    if (method === 'aes256') return this.fileKey;
    const identity = joinBytes(
      this.fileKey,
      littleEndian(number).subarray(0, 3),
      littleEndian(generation).subarray(0, 2),
    );
    const hash = this.cipher.digest('md5', method === 'aes128' ? joinBytes(identity, AES_SALT) : identity);
    return hash.subarray(0, this.fileKey.length + 5);
  }

  /** The first block is the initial vector. */
  private aesBlocks(key: Uint8Array, bytes: Uint8Array): Uint8Array {
    const blocks = bytes.subarray(AES_BLOCK, bytes.length - (bytes.length % AES_BLOCK));
    return blocks.length > 0 ? this.cipher.decryptCbc(key, bytes.subarray(0, AES_BLOCK), blocks) : blocks;
  }
}

function withoutPadding(bytes: Uint8Array): Uint8Array {
  const padding = bytes[bytes.length - 1];
  return padding <= AES_BLOCK && bytes[bytes.length - padding] === padding ? bytes.subarray(0, -padding) : bytes;
}
