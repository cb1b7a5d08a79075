import * as fc from 'fast-check';

import { readRanges } from './pageRanges';

const SEEDED = { seed: 20260114, numRuns: 500 };

test.each([
  '1-3,5',
  '1 - 3, 5',
  '1–3;5',
  '1—3 5',
  '1\u22123,5,',
  ', 1-3,, 5 ;',
  '１－３，５',
  '１〜３、５',
  '١-٣،٥',
  '1 to 3, 5',
  '1..3, 5',
  '1-3\r\n5',
  '\u200e1\u00a0\u2011\u00a03,\t05',
])('%j is pages 1 to 3, then 5', (typed) => {
  expect(readRanges(typed, 10)).toEqual({
    spans: [
      [1, 3],
      [5, 5],
    ],
  });
});

test.each([
  ['1-3,12', '12', 'This PDF has 10 pages'],
  ['8-11', '8-11', 'This PDF has 10 pages'],
  ['2, a', 'a', 'not a page or a range'],
  ['1-', '1-', 'needs a last page'],
  ['1 - , 4', '1-', 'needs a last page'],
  ['-3', '-3', 'needs a first page'],
  ['3-1', '3-1', 'Try 1-3'],
  ['0', '0', 'numbered from 1'],
  ['1-2-3', '1-2-3', 'not a page or a range'],
  ['1.5', '1.5', 'not a page or a range'],
  ['1e1', '1e1', 'not a page or a range'],
  ['9'.repeat(400), '9'.repeat(400), 'This PDF has 10 pages'],
])('%j names its token', (typed, token, cause) => {
  expect(readRanges(typed, 10)).toEqual({ spans: [], fault: { token, cause: expect.stringContaining(cause) } });
});

test('nothing typed is neither a range nor a fault', () => {
  expect(readRanges(' , ', 10)).toEqual({ spans: [] });
});

const page = fc.integer({ min: 1, max: 2000 });
const span = fc.tuple(page, page).map(([a, b]) => [Math.min(a, b), Math.max(a, b)]);
const dash = fc.constantFrom('-', ' - ', '–', ' —', '－', ' to ');
const separator = fc.constantFrom(',', ', ', ' ; ', ' ', '，', '\n');

test('valid spans read back in order, overlaps included, however they are written', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(span, dash, separator)), (pieces) => {
      const typed = pieces.map(([[first, last], between, after]) => `${first}${between}${last}${after}`).join('');
      expect(readRanges(typed, 2000)).toEqual({ spans: pieces.map(([written]) => written) });
    }),
    SEEDED,
  );
});

test('any text gives spans inside the document, or a token', () => {
  const noise = fc.string({ unit: fc.constantFrom(...'0123456789-–,; .a９') });
  fc.assert(
    fc.property(fc.oneof(noise, fc.string({ unit: 'binary' })), page, (typed, pageCount) => {
      const { spans, fault } = readRanges(typed, pageCount);
      expect(fault?.token).not.toBe('');
      expect(spans.filter(([first, last]) => !(first >= 1 && first <= last && last <= pageCount))).toEqual([]);
    }),
    SEEDED,
  );
});
