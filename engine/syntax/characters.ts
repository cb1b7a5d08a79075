export const SPACE = 1;
export const DELIMITER = 2;
export const DIGIT = 3;
/** A sign or a point. */
export const NUMERIC = 4;
export const LETTER = 5;

/** The class of each byte. Classes above DELIMITER can be part of a name or keyword. */
export const CLASS_OF = new Uint8Array(256).fill(LETTER);

for (const [characters, kind] of [
  ['\0\t\n\f\r ', SPACE],
  ['()<>[]{}/%', DELIMITER],
  ['0123456789', DIGIT],
  ['+-.', NUMERIC],
] as const) {
  for (const character of characters) CLASS_OF[character.charCodeAt(0)] = kind;
}

/** The index after the literal string that opens at `start`, or -1 if it never closes. */
export function endOfLiteral(bytes: Uint8Array, start: number): number {
  for (let index = start + 1, depth = 1, end = bytes.length; index < end; index++) {
    const byte = bytes[index];
    if (byte === 0x5c /* \ */) index++;
    else if (byte === 0x28 /* ( */) depth++;
    else if (byte === 0x29 /* ) */ && --depth === 0) return index + 1;
  }
  return -1;
}

/** The index of the first byte from `start` on that is neither white space nor in a comment. */
export function skipBlanks(bytes: Uint8Array, start: number): number {
  let index = start;
  for (;;) {
    while (CLASS_OF[bytes[index]] === SPACE) index++;
    if (bytes[index] !== 0x25 /* % */) return index;
    while (index < bytes.length && bytes[index] !== 0x0a && bytes[index] !== 0x0d) index++;
  }
}

export function endOfWord(bytes: Uint8Array, start: number): number {
  let index = start;
  while (CLASS_OF[bytes[index]] > DELIMITER) index++;
  return index;
}
