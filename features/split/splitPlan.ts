import { counted } from '@/components/phrases';
import { wholeNumberSchema } from '@/components/typedNumbers';
import type { PageSpan, SplitRule } from '@/services';

import { readRanges, type RangeFault } from './pageRanges';

/** What Run would do with what has been typed. There is a rule only when it can run. */
interface SplitPlan {
  rule?: SplitRule;
  spans: PageSpan[];
  error?: string | RangeFault;
}

export function planEveryN(typed: string, pageCount: number): SplitPlan {
  if (pageCount === 1) return { spans: [], error: 'This PDF has only 1 page, so there is nothing to split' };
  if (typed.trim() === '') return { spans: [] };
  const parsed = wholeNumberSchema(1, pageCount - 1).safeParse(typed);
  if (!parsed.success) return { spans: [], error: parsed.error.issues[0].message };
  const everyN = parsed.data;
  const spans: PageSpan[] = [];
  for (let first = 1; first <= pageCount; first += everyN) spans.push([first, Math.min(first + everyN - 1, pageCount)]);
  return { rule: { everyN }, spans };
}

export function planRanges(typed: string, pageCount: number): SplitPlan {
  const { spans, fault } = readRanges(typed, pageCount);
  return { rule: spans.length > 0 ? { ranges: spans } : undefined, spans, error: fault };
}

export function spansText(spans: readonly PageSpan[]): string {
  return spans.map(([first, last]) => (first === last ? first : `${first}-${last}`)).join(', ');
}

const SPANS_NAMED = 4;

/** "Makes 3 files: 1-4, 5-8, 9-10". */
export function planPhrase(spans: readonly PageSpan[]): string {
  const rest = spans.length > SPANS_NAMED ? ` … ${spansText(spans.slice(-1))}` : '';
  const named = spansText(rest ? spans.slice(0, SPANS_NAMED - 1) : spans);
  return `Makes ${counted(spans.length, 'file')}: ${named}${rest}`;
}

/** Where a page will go. */
export function partNote(spans: readonly PageSpan[], page: number): string | undefined {
  const holdsPage = ([first, last]: PageSpan): boolean => first <= page && page <= last;
  const holders = spans.filter(holdsPage).length;
  if (holders === 0) return undefined;
  return holders === 1 ? `Part ${spans.findIndex(holdsPage) + 1}` : counted(holders, 'part');
}
