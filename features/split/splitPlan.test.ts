import * as fc from 'fast-check';

import { partNote, planEveryN, planPhrase, planRanges, spansText } from './splitPlan';

const SEEDED = { seed: 20260114, numRuns: 300 };
const splits = fc
  .integer({ min: 2, max: 2000 })
  .chain((pageCount) => fc.tuple(fc.constant(pageCount), fc.integer({ min: 1, max: pageCount - 1 })));

test('every N gives ceil(pages / N) parts that hold each page once, in order', () => {
  fc.assert(
    fc.property(splits, ([pageCount, everyN]) => {
      const { spans, rule } = planEveryN(String(everyN), pageCount);
      expect(rule).toEqual({ everyN });
      expect(spans).toHaveLength(Math.ceil(pageCount / everyN));
      expect(spans.map(([first]) => first)).toEqual([1, ...spans.slice(0, -1).map(([, last]) => last + 1)]);
      expect(spans.slice(0, -1).every(([first, last]) => last - first + 1 === everyN)).toBe(true);
      expect(spans[spans.length - 1][1]).toBe(pageCount);
    }),
    SEEDED,
  );
});

test('spans written out for a retry read back the same', () => {
  fc.assert(
    fc.property(splits, ([pageCount, everyN]) => {
      const { spans } = planEveryN(String(everyN), pageCount);
      expect(planRanges(spansText(spans), pageCount).rule).toEqual({ ranges: spans });
    }),
    SEEDED,
  );
});

test.each(['0', '10', '2.5', 'x'])('every %s of 10 pages cannot run', (typed) => {
  expect(planEveryN(typed, 10)).toEqual({ spans: [], error: 'Enter a whole number from 1 to 9' });
});

test('one page cannot be split', () => {
  expect(planEveryN('1', 1)).toEqual({ spans: [], error: expect.stringContaining('only 1 page') });
});

test('the plan is put into words', () => {
  expect(planPhrase(planEveryN('4', 10).spans)).toBe('Makes 3 files: 1-4, 5-8, 9-10');
  expect(planPhrase(planEveryN('1', 2000).spans)).toBe('Makes 2000 files: 1, 2, 3 … 2000');
});

test('each page says where it will go', () => {
  const { spans } = planRanges('1-3, 3-4', 5);
  expect([1, 3, 4, 5].map((page) => partNote(spans, page))).toEqual(['Part 1', '2 parts', 'Part 2', undefined]);
});
