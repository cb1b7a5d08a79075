export const MAX_NESTING = 256;
export const MAX_DECODED_BYTES = 256 * 1024 * 1024;
export const MAX_OBJECT_NUMBER = 8_388_607;
