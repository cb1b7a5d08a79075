export const MAX_NESTING = 256;
export const MAX_DECODED_BYTES = 256 * 1024 * 1024;
/** For LZW and run-length data, whose size shows only by decoding it, and which only small, old files use. */
export const MAX_LEGACY_GROWTH_BYTES = 16 * 1024 * 1024;
export const MAX_OBJECT_NUMBER = 8_388_607;
