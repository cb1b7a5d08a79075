// In a file of its own, so that screens can use it without loading the engine.

/** Table B.1 of RFC 3454. */
const IGNORED = /[\u00ad\u034f\u1806\u180b-\u180d\u200b-\u200d\u2060\ufe00-\ufe0f\ufeff]/g;

/** Drops the invisible characters that the PDF standard leaves out of a password. */
export const withoutIgnoredCharacters = (password: string): string => password.replace(IGNORED, '');
