import { PdfError } from '../errors';
import type { Resolver } from '../read/resolver';
import { fromBinary } from '../syntax/bytes';
import { N } from '../syntax/names';
import type { Dict } from '../syntax/objects';
import { PDFBool, type PDFName, type PDFObject } from '../syntax/pdfLib';
import { binaryOf } from '../syntax/strings';

export type Method = 'none' | 'rc4' | 'aes128' | 'aes256';

/** What a file's encryption dictionary says. */
export interface Protection {
  revision: number;
  keyBytes: number;
  permissions: number;
  fileId: Uint8Array;
  ownerHash: Uint8Array;
  userHash: Uint8Array;
  ownerWrappedKey: Uint8Array;
  userWrappedKey: Uint8Array;
  encryptsMetadata: boolean;
  stringMethod: Method;
  streamMethod: Method;
  attachmentMethod: Method;
  namedMethods: Map<PDFName | undefined, Method>;
}

const METHODS = new Map<PDFName | undefined, Method>([
  [undefined, 'none'],
  [N.None, 'none'],
  [N.V2, 'rc4'],
  [N.AESV2, 'aes128'],
  [N.AESV3, 'aes256'],
]);

export function readProtection(objects: Resolver, trailer: Dict): Protection | undefined {
  if (!trailer.has(N.Encrypt)) return undefined;
  const dict = objects.dict(trailer.get(N.Encrypt));
  if (!dict) throw new PdfError('damaged');
  const handler = objects.name(dict.get(N.Filter));
  if (handler !== N.Standard) {
    const subFilter = objects.name(dict.get(N.SubFilter))?.decodeText() ?? '';
    const isCertificate = handler === N['Adobe.PubSec'] || subFilter.startsWith('adbe.pkcs7');
    throw new PdfError(isCertificate ? 'certificate' : 'unknown-protection');
  }
  const number = (key: PDFName): number | undefined => objects.number(dict.get(key));
  const bytes = (entry: PDFObject | undefined): Uint8Array => fromBinary(binaryOf(objects.resolve(entry)) ?? '');
  const version = number(N.V) ?? 0;
  const revision = number(N.R) ?? 0;
  if (![0, 1, 2, 4, 5].includes(version) || ![2, 3, 4, 5, 6].includes(revision)) {
    throw new PdfError('unknown-protection');
  }

  const namedMethods: Protection['namedMethods'] = new Map();
  objects.dict(dict.get(N.CF))?.map.forEach((filter, name) => {
    const method = METHODS.get(objects.name(objects.dict(filter)?.get(N.CFM)));
    if (!method) throw new PdfError('unknown-protection');
    // Only the revision settles the length of the key.
    namedMethods.set(name, method.startsWith('aes') ? (revision >= 5 ? 'aes256' : 'aes128') : method);
  });
  const methodOf = (key: PDFName): Method =>
    version < 4 ? 'rc4' : (namedMethods.get(objects.name(dict.get(key))) ?? 'none');
  // The length should be in bits, but some writers give bytes.
  const length = number(N.Length) ?? 40;
  const statedKeyBytes = Math.min(16, Math.max(5, Math.floor(length < 40 ? length : length / 8)));

  const protection: Protection = {
    revision,
    keyBytes: version >= 4 ? 16 : version < 2 || revision === 2 ? 5 : statedKeyBytes,
    permissions: number(N.P) ?? 0,
    fileId: bytes(objects.items(trailer.get(N.ID))[0]),
    ownerHash: bytes(dict.get(N.O)),
    userHash: bytes(dict.get(N.U)),
    ownerWrappedKey: bytes(dict.get(N.OE)).subarray(0, 32),
    userWrappedKey: bytes(dict.get(N.UE)).subarray(0, 32),
    encryptsMetadata: version < 4 || objects.resolve(dict.get(N.EncryptMetadata)) !== PDFBool.False,
    stringMethod: methodOf(N.StrF),
    streamMethod: methodOf(N.StmF),
    attachmentMethod: methodOf(dict.has(N.EFF) ? N.EFF : N.StmF),
    namedMethods,
  };
  const shortestHash = Math.min(protection.ownerHash.length, protection.userHash.length);
  const hasKeys = protection.ownerWrappedKey.length + protection.userWrappedKey.length === 64;
  if (revision >= 5 ? shortestHash < 48 || !hasKeys : shortestHash < 16) throw new PdfError('damaged');
  return protection;
}
