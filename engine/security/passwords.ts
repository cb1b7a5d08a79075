import { strToU8 } from 'fflate';

import { toBinary } from '../syntax/bytes';
import { pdfDocEncodingDecode } from '../syntax/pdfLib';
import { withoutIgnoredCharacters } from './ignoredCharacters';

const LONGEST_PASSWORD_BYTES = 127;
/** Table C.1.2 of RFC 3454. */
const OTHER_SPACES = /[\u00a0\u1680\u2000-\u200a\u202f\u205f\u3000]/g;
/** Windows-1252 from 0x80 to 0x9f, where it differs from Latin-1. */
const WINDOWS_EXTRAS = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';

const utf8 = (text: string): Uint8Array => strToU8(text).subarray(0, LONGEST_PASSWORD_BYTES);

/** The bytes that the standard derives from a password for AES-256: SASLprep, then UTF-8. */
export const preparePassword = (password: string): Uint8Array =>
  utf8(withoutIgnoredCharacters(password.replace(OTHER_SPACES, ' ')).normalize('NFKC'));

function inAlphabet(text: string, alphabet: string): Uint8Array[] {
  const codes = Array.from(text, (character) => alphabet.indexOf(character));
  return codes.includes(-1) ? [] : [Uint8Array.from(codes)];
}

/** The standard's bytes for a typed password, then those that other writers are known to use. */
export function spellingsOf(password: string, revision: number): Uint8Array[] {
  const composed = password.normalize('NFC');
  const everyByte = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  const latin1 = toBinary(everyByte);
  const spellings = [
    ...(revision >= 5 ? [preparePassword(password)] : inAlphabet(composed, pdfDocEncodingDecode(everyByte))),
    ...[password, composed, password.normalize('NFD')].map(utf8),
    ...(revision >= 5 ? [] : inAlphabet(composed, latin1.slice(0, 0x80) + WINDOWS_EXTRAS + latin1.slice(0xa0))),
  ];
  return [...new Map(spellings.map((bytes) => [toBinary(bytes), bytes])).values()];
}
