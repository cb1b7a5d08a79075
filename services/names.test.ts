import * as fc from 'fast-check';

import {
  clashKey,
  cleanName,
  compareKeys,
  defaultMergeName,
  firstFreeName,
  isStoredFormOf,
  naturalKey,
  stemKey,
} from './names';

const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
  fc.string({ unit: 'grapheme' }),
  fc.string(),
);

test.each([
  ['Отчёт 1.pdf', 'Отчёт 1'],
  ['100% #1.pdf', '100% #1'],
  ['a%20b.pdf', 'a%20b'],
  ['a:b?.PDF', 'a_b_'],
  ['../x.pdf', '.._x'],
  ['  scan.pdf.pdf ', 'scan'],
  ['line\nbreak\u202e.pdf', 'line break'],
  ['e\u0301te\u0301', 'été'],
  ['.pdf', 'Untitled'],
  ['..', 'Untitled'],
  ['', 'Untitled'],
  ['x'.repeat(300), 'x'.repeat(120)],
  [`${'x'.repeat(115)}👩‍👩‍👧`, 'x'.repeat(115)],
  [`${'x'.repeat(118)}🇫🇷`, 'x'.repeat(118)],
])('cleans %j', (raw, name) => expect(cleanName(raw)).toBe(name));

test('any text becomes a valid name, with any suffix and any number of clashes', () => {
  const property = fc.property(anyText, fc.constantFrom('', '_part2000'), (raw, suffix) => {
    const taken = new Set<string>();
    for (let copy = 0; copy < 11; copy++) {
      const name = firstFreeName(cleanName(raw), suffix, taken);
      expect(name).toMatch(/^[^/\\:*?"<>|\n]{1,120}$/);
      expect(name).toContain(suffix);
      expect(() => encodeURIComponent(name)).not.toThrow();
      expect(suffix !== '' || isStoredFormOf(name, cleanName(raw))).toBe(true);
      expect(suffix !== '' || stemKey(name) === stemKey(cleanName(raw))).toBe(true);
      taken.add(clashKey(name));
    }
    expect(taken.size).toBe(11);
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('clashes ignore letter case and Unicode form, but not accents', () => {
  const taken = new Set(['Résumé', 'résumé (2)', 'ΟΔΟΣ'].map(clashKey));
  expect(firstFreeName('RE\u0301SUME\u0301', '', taken)).toBe('RE\u0301SUME\u0301 (3)');
  expect(firstFreeName('οδοσ', '', taken)).toBe('οδοσ (2)');
  expect(firstFreeName('Resume', '', taken)).toBe('Resume');
});

test('names sort as a person would', () => {
  const names = ['2 b', '10 a', 'Élan', 'scan', 'Scan 0', 'scan 4', 'Scan 007', 'scan 14', 'scan 100', 'Zoo'];
  expect([...names].reverse().sort((a, b) => compareKeys(naturalKey(a), naturalKey(b)))).toEqual(names);
});

test('a merge is named after the local time', () => {
  expect(defaultMergeName(new Date(2031, 2, 4, 5, 6))).toBe('Merged_20310304_0506');
});
