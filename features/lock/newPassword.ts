import { z } from 'zod';

import { PASSWORD_LENGTH } from '@/constants/limits';
import { withoutIgnoredCharacters } from '@/engine/security/ignoredCharacters';

export const PASSWORD_RULE = `Use ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters`;

/** Counts what people count: an emoji or an accented letter is one character. Spaces are kept as typed. */
function hasAllowedLength(password: string): boolean {
  const { length } = Array.from(withoutIgnoredCharacters(password).normalize('NFC'));
  return length >= PASSWORD_LENGTH.min && length <= PASSWORD_LENGTH.max;
}

const newPasswordSchema = z
  .object({ password: z.string().refine(hasAllowedLength, PASSWORD_RULE), confirmation: z.string() })
  .refine(({ password, confirmation }) => password === confirmation, {
    error: "Passwords don't match",
    path: ['confirmation'],
  });

type NewPassword = z.infer<typeof newPasswordSchema>;

export function newPasswordErrors(typed: NewPassword): Partial<NewPassword> {
  const issues = newPasswordSchema.safeParse(typed).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}
