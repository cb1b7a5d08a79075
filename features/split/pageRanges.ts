import { z } from 'zod';

import { counted } from '@/components/phrases';
import { plainDigits } from '@/components/typedNumbers';
import type { PageSpan } from '@/services';

export interface RangeFault {
  /** The offending piece of what was typed. */
  token: string;
  /** Completes a sentence that begins with the token. */
  cause: string;
}

const DASHES = /[\u2010-\u2015\u2212\u301c\u30fc\ufe58\ufe63\uff0d\uff5e~]|\.{2,}|\u2026|\bto\b/gi;
const SEPARATORS = /[,;\n\r\u060c\u061b\u3001\uff0c\uff1b]/;

function tokensOf(typed: string): string[] {
  return plainDigits(typed)
    .replace(DASHES, '-')
    .split(SEPARATORS)
    .flatMap((piece) => piece.replace(/\s+/g, ' ').replace(/ ?- ?/g, '-').split(' '))
    .filter((token) => token !== '');
}

/** The span, or why the token is not one. */
function readToken(token: string, pageCount: number): PageSpan | string {
  if (/^\d+-$/.test(token)) return 'needs a last page after the dash.';
  if (/^-\d+$/.test(token)) return 'needs a first page before the dash.';
  const match = /^(\d+)(?:-(\d+))?$/.exec(token);
  if (!match) return 'is not a page or a range. Type pages like 1-3, 5.';
  const first = Number(match[1]);
  const last = Number(match[2] ?? match[1]);
  if (first === 0 || last === 0) return 'is out of range. Pages are numbered from 1.';
  if (Math.max(first, last) > pageCount) return `is out of range. This PDF has ${counted(pageCount, 'page')}.`;
  if (first > last) return `runs backwards. Try ${last}-${first}.`;
  return [first, last];
}

function rangesSchema(pageCount: number): z.ZodType<PageSpan[], string> {
  return z.string().transform((typed, context) =>
    tokensOf(typed).map((token) => {
      const span = readToken(token, pageCount);
      if (typeof span !== 'string') return span;
      context.addIssue({ code: 'custom', message: span, params: { token } });
      return z.NEVER;
    }),
  );
}

/** With a fault there are no spans, so a half-right list can never run. */
export function readRanges(typed: string, pageCount: number): { spans: PageSpan[]; fault?: RangeFault } {
  const parsed = rangesSchema(pageCount).safeParse(typed);
  if (parsed.success) return { spans: parsed.data };
  const issue = parsed.error.issues[0] as z.core.$ZodIssueCustom;
  return { spans: [], fault: { token: String(issue.params?.token), cause: issue.message } };
}
