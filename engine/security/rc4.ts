/** Returns a function that deciphers successive parts of one message. Only old files use RC4, and only on reading. */
export function startRc4(key: Uint8Array): (data: Uint8Array) => Uint8Array {
  const state = IDENTITY.slice();
  for (let i = 0, j = 0, keyLength = key.length; i < 256; i++) {
    const held = state[i];
    j = (j + held + key[i % keyLength]) & 255;
    state[i] = state[j];
    state[j] = held;
  }
  let savedI = 0;
  let savedJ = 0;
  return (data) => {
    const box = state;
    const result = new Uint8Array(data.length);
    let i = savedI;
    let j = savedJ;
    for (let index = 0, end = data.length; index < end; index++) {
      const first = box[(i = (i + 1) & 255)];
      const second = box[(j = (j + first) & 255)];
      box[i] = second;
      box[j] = first;
      result[index] = data[index] ^ box[(first + second) & 255];
    }
    savedI = i;
    savedJ = j;
    return result;
  };
}

const IDENTITY = Uint8Array.from({ length: 256 }, (_, index) => index);
