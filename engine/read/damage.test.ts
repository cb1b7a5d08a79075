import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { PdfError } from '../errors';
import { memoryEngine, sample } from '../testing/workspace';

const TOKENS = [
  '<<',
  '>>',
  '[',
  ']',
  '(',
  ')',
  '<',
  '/',
  '%',
  ' null ',
  ' 1 0 R',
  ' 2 0 R',
  ' -1 ',
  ' 99999999999 ',
  ' 0.5 ',
  ' 1 0 obj ',
  'endobj',
  'stream\n',
  'endstream',
  '/Kids',
  '/Parent',
  '/Length',
  '/Next',
];
const place = fc.nat(1 << 20);
const damage = fc.oneof(
  fc.tuple(place, fc.nat(255)).map(
    ([at, byte]) =>
      (text) =>
        splice(text, at, 1, String.fromCharCode(byte)),
  ),
  fc.tuple(place, fc.nat(300)).map(
    ([at, length]) =>
      (text) =>
        splice(text, at, length, ''),
  ),
  fc.tuple(place, fc.nat(300)).map(
    ([at, length]) =>
      (text) =>
        splice(text, at, length, '\0'.repeat(length)),
  ),
  fc.tuple(place, fc.constantFrom(...TOKENS)).map(
    ([at, token]) =>
      (text) =>
        splice(text, at, token.length, token),
  ),
  place.map((at) => (text) => splice(text, at, text.length, '')),
  // Rewires a reference or changes a number while every offset stays right.
  fc.tuple(place, fc.nat(80)).map(([at, value]) => (text) => {
    const numbers = [...text.matchAll(/(?<=[a-zA-Z] |\[|R )\d+/g)];
    const chosen = numbers[at % numbers.length];
    return chosen
      ? splice(text, chosen.index, chosen[0].length, `${value}`.padStart(chosen[0].length).slice(-chosen[0].length))
      : text;
  }),
);

function splice(text, at, length, replacement) {
  const start = at % (text.length + 1);
  return text.slice(0, start) + replacement + text.slice(start + length);
}

it.each(['rich-alpha.pdf', 'packed.pdf', 'linearized.pdf', 'edited.pdf', 'locked-rc4.pdf', 'locked-aes128.pdf'])(
  'gives a result or a deliberate error for %s damaged in 600 ways',
  async (name) => {
    const original = readFileSync(sample(name), 'latin1');
    const input = { path: '', password: 'abcd1234' };
    const property = fc.asyncProperty(fc.array(damage, { minLength: 1, maxLength: 6 }), async (changes) => {
      const { engine } = memoryEngine(
        Buffer.from(
          changes.reduce((text, change) => change(text), original),
          'latin1',
        ),
      );
      try {
        expect((await engine.inspect(input)).pageCount).toBeGreaterThan(0);
        await engine.merge([input, input], '');
        await engine.copyForViewing(input, '');
        await engine.deletePages(input, [1], '');
      } catch (error) {
        // A cause marks an accident that the engine merely wrapped.
        if (!(error instanceof PdfError) || error.cause) throw error.cause ?? error;
      }
    });
    await fc.assert(property, { seed: 7, numRuns: Number(process.env.DAMAGE_RUNS ?? 600) });
  },
  600_000,
);
