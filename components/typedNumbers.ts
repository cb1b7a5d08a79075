import { z } from 'zod';

/** The zero of each script whose keyboards type their own digits: full-width, Arabic, Persian, Devanagari, Bengali, Thai. */
const DIGIT_ZEROS = [0xff10, 0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];
/** Zero-width and direction marks, which come along with pasted text. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Turns every script's digits into 0 to 9, and drops characters that the user cannot see. */
export function plainDigits(typed: string): string {
  return typed.replace(INVISIBLE, '').replace(/[^ -~]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = DIGIT_ZEROS.find((first) => code >= first && code <= first + 9);
    return zero === undefined ? character : String(code - zero);
  });
}

export function wholeNumberSchema(min: number, max: number): z.ZodType<number, string> {
  const error = min === max ? `Only ${min} is possible here` : `Enter a whole number from ${min} to ${max}`;
  return z
    .string()
    .transform((typed) => plainDigits(typed).trim())
    .pipe(z.string().regex(/^\d+$/, { error }))
    .transform(Number)
    .pipe(z.number({ error }).min(min, { error }).max(max, { error }));
}
