import { strFromU8, strToU8 } from 'fflate';

/** One character for each byte. PDF syntax is handled in this form. */
export const toBinary = (bytes: Uint8Array): string => strFromU8(bytes, true);

export function fromBinary(binary: string): Uint8Array {
  // For ASCII, which most syntax is, the native UTF-8 encoder gives the same bytes a hundred times faster.
  const utf8 = strToU8(binary);
  return utf8.length === binary.length ? utf8 : strToU8(binary, true);
}

export const joinBytes = (...parts: Uint8Array[]): Uint8Array => joinAll(parts);

export function joinAll(parts: Uint8Array[]): Uint8Array {
  if (parts.length === 1) return parts[0];
  const joined = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let position = 0;
  for (const part of parts) {
    joined.set(part, position);
    position += part.length;
  }
  return joined;
}

export const sameBytes = (a: Uint8Array, b: Uint8Array): boolean =>
  a.length === b.length && a.every((byte, index) => byte === b[index]);
