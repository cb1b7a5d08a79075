import * as fc from 'fast-check';

import { fromBinary, toBinary } from './bytes';
import { arrayOf, Dict, nameOf, Ref } from './objects';
import { Parser } from './parser';
import { PDFBool, PDFNumber } from './pdfLib';
import { print } from './printer';
import { binaryOf, stringOf, textOf, textString } from './strings';

const parse = (syntax) => new Parser(fromBinary(syntax)).value();
const binary = fc.uint8Array({ maxLength: 24 }).map(toBinary);
const name = fc
  .uint8Array({ min: 1, maxLength: 6 })
  .map((bytes) => nameOf(Array.from(bytes, (byte) => `#${byte.toString(16).padStart(2, '0')}`).join('')));
const { object } = fc.letrec((tie) => ({
  object: fc.oneof(
    { maxDepth: 4 },
    name,
    binary.map(stringOf),
    fc.integer().map((value) => PDFNumber.of(value / 100)),
    fc.nat(99999).map((number) => new Ref(number)),
    fc.constantFrom(PDFBool.True, PDFBool.False),
    fc.array(tie('object'), { maxLength: 5 }).map(arrayOf),
    fc.array(fc.tuple(name, tie('object')), { maxLength: 5 }).map((entries) => new Dict(new Map(entries))),
  ),
}));

it('reads back whatever it prints', () => {
  fc.assert(
    fc.property(object, (value) => print(parse(print(value))) === print(value)),
    { seed: 1, numRuns: 1000 },
  );
});

it('keeps every byte of a string and every character of a text', () => {
  fc.assert(
    fc.property(binary, (bytes) => binaryOf(parse(print(stringOf(bytes)))) === bytes),
    { seed: 2 },
  );
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => textOf(parse(print(textString(text)))) === text),
    { seed: 3 },
  );
});

it.each([
  ['<</A 1/B/C/D(x)/E[1 0 R 2]>>', '<</A 1/B /C/D (x)/E [1 0 R 2]>>'],
  ['<< /A % note\r 1 /B null /C >>', '<</A 1>>'],
  ['[/A#2fB /A#2FB /A#42]', '[/A#2FB /A#2FB /AB]'],
  ['[--5 1.2.3 +.5 - 4. /x]', '[-5 1.2 0.5 0 4 /x]'],
  ['<< /A 12\r\n0\r\nR stray ] /B true>>', '<</A 12 0 R/B true>>'],
  ['<< /A [1 0 R /B 2 >>', '<</A [1 0 R /B 2]>>'],
  ['<< /A 1 endobj', '<</A 1>>'],
])('reads %j as desktop readers do', (syntax, expected) => {
  expect(print(parse(syntax))).toBe(expected);
});

it.each([
  ['(a(b)\\)\\\\\\101\\7x\\q)', 'a(b))\\A\x07xq'],
  ['(one\\\r\ntwo\\n)', 'onetwo\n'],
  ['<4 1\n4>', 'A@'],
])('decodes the string %j', (syntax, expected) => {
  expect(binaryOf(parse(syntax))).toBe(expected);
});

it('reads UTF-8 and PDFDocEncoding text', () => {
  expect(textOf(parse('<EFBBBFD096>'))).toBe('Ж');
  expect(textOf(parse('(\\240)'))).toBe('€');
});

it('accepts 256 levels of nesting and refuses 257', () => {
  const nested = (levels) => `${'['.repeat(levels)}/x${']'.repeat(levels)}`;
  expect(print(parse(nested(256)))).toBe(nested(256));
  expect(() => parse(nested(257))).toThrow('too-deep');
});
