import { counted, datePhrase, factsPhrase, listPhrase, sizePhrase } from './phrases';

test('counts agree with their noun', () => {
  expect([0, 1, 8].map((count) => counted(count, 'page'))).toEqual(['0 pages', '1 page', '8 pages']);
});

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1000, '1 KB'],
  [1536, '1.5 KB'],
  [1024 * 1024 - 1, '1 MB'],
  [200 * 1024 * 1024, '200 MB'],
  [1.26 * 1024 ** 3, '1.3 GB'],
])('%d bytes read as %s', (bytes, phrase) => {
  expect(sizePhrase(bytes)).toBe(phrase);
});

test('dates show the time today and the year only when it differs', () => {
  const now = new Date(2026, 2, 14, 18, 0);
  expect(datePhrase(new Date(2026, 2, 14, 9, 5).toISOString(), now)).toBe('Today 09:05');
  expect(datePhrase(new Date(2026, 0, 2).toISOString(), now)).toBe('2 Jan');
  expect(datePhrase(new Date(2025, 11, 31).toISOString(), now)).toBe('31 Dec 2025');
});

test('a hidden page count is never guessed', () => {
  expect(factsPhrase({ pageCount: null, sizeBytes: 2048, isEncrypted: true })).toBe('Locked · 2 KB');
});

test('long lists count the rest', () => {
  expect(listPhrase([2], 3)).toBe('2');
  expect(listPhrase([2, 5, 9], 3)).toBe('2, 5 and 9');
  expect(listPhrase([1, 2, 3, 4, 5], 3)).toBe('1, 2, 3 and 2 more');
});
