import { problemSentence } from '@/components/problems';
import { checkPassword, type PdfDocument } from '@/services';

/** A password being typed. It lives in a screen's state and goes when the screen does. */
export interface PasswordEntry {
  typed: string;
  status: 'typing' | 'checking' | 'accepted' | 'refused';
  refusal?: string;
}

export const BLANK_ENTRY: PasswordEntry = { typed: '', status: 'typing' };
export const EMPTY_REFUSAL: PasswordEntry = { typed: '', status: 'refused', refusal: "Enter this file's password" };

export async function judgePassword(document: PdfDocument, typed: string): Promise<PasswordEntry> {
  if (typed === '') return EMPTY_REFUSAL;
  const check = await checkPassword(document, typed);
  if (check.kind === 'right') return { typed, status: 'accepted' };
  return {
    typed,
    status: 'refused',
    refusal: problemSentence(check.kind === 'wrong' ? 'password-wrong' : check.reason),
  };
}
