import { z } from 'zod';

import { NAME_FORBIDDEN_CHARACTERS, NAME_MAX_LENGTH } from '@/constants/limits';

/** A name as typed. A character that a name cannot hold is pointed out, not swapped unasked. */
export const nameSchema = z
  .string()
  .transform((typed) =>
    typed
      .normalize('NFC')
      .replace(/(\.pdf|\s)+$/i, '')
      .trim(),
  )
  .superRefine((name, context) => {
    const forbidden = [...NAME_FORBIDDEN_CHARACTERS].filter((character) => name.includes(character));
    if (/^[\s.\u200b-\u200f]*$/.test(name)) context.addIssue('Enter a name');
    if (forbidden.length > 0) context.addIssue(`A name can't contain ${forbidden.join(' or ')}`);
    if (name.length > NAME_MAX_LENGTH) {
      context.addIssue(`A name can have ${NAME_MAX_LENGTH} characters. This one has ${name.length}`);
    }
  });
