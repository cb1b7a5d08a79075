import { z } from 'zod';

import { listPhrase } from '@/components/phrases';
import { wholeNumberSchema } from '@/components/typedNumbers';
import { TEXT_BODY_MAX_LENGTH, TEXT_FONT_SIZE, TEXT_TITLE_MAX_LENGTH } from '@/constants/limits';

/** Text that is too long is refused with its excess, never cut. */
function boundedText(max: number): z.ZodString {
  return z
    .string()
    .max(max, { error: ({ input }) => `Too long by ${String(input).length - max}. The limit is ${max} characters` });
}

export const draftSchema = z.object({
  title: z.string().trim().pipe(boundedText(TEXT_TITLE_MAX_LENGTH)),
  body: boundedText(TEXT_BODY_MAX_LENGTH).regex(/\S/, 'Type the text for the page'),
  pageSize: z.enum(['A4', 'Letter']),
  fontSize: wholeNumberSchema(TEXT_FONT_SIZE.min, TEXT_FONT_SIZE.max),
});

export type TypedDraft = z.input<typeof draftSchema>;

const CHARACTERS_NAMED = 12;
/** Controls, spaces, joiners and marks, which show nothing by themselves. */
const UNSEEN = /^[\s\u0000-\u001f\u007f-\u00a0\u0300-\u036f\u200b-\u206f\ud800-\uf8ff\ufe00-\ufe0f]$/;

function nameOfCharacter(character: string): string {
  return UNSEEN.test(character)
    ? `U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`
    : character;
}

/** Names those of the font's missing characters that `text` holds. */
export function missingPhrase(text: string, missing: readonly string[]): string | undefined {
  const composed = text.normalize('NFC');
  const held = missing.filter((character) => text.includes(character) || composed.includes(character));
  if (held.length === 0) return undefined;
  return `The font can't show ${listPhrase(held.map(nameOfCharacter), CHARACTERS_NAMED)}. Remove or replace ${held.length === 1 ? 'it' : 'them'}.`;
}
