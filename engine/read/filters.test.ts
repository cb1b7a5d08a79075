import { constants, deflateRawSync, deflateSync } from 'node:zlib';

import * as fc from 'fast-check';

import { fromBinary, toBinary } from '../syntax/bytes';
import { Parser } from '../syntax/parser';
import { decodeFilters } from './filters';
import { inflatesPast } from './inflatedSize';
import { Resolver } from './resolver';

const decode = (data, dict) => decodeFilters(data, new Parser(fromBinary(dict)).value(), new Resolver());
const repetitive = fc
  .array(fc.tuple(fc.uint8Array({ maxLength: 40 }), fc.nat(400)), { maxLength: 30 })
  .map((runs) => Buffer.concat(runs.flatMap(([bytes, times]) => Array(times).fill(bytes))));

it('measures Deflate data to the byte without inflating it', () => {
  const options = fc.record({
    level: fc.nat(9),
    strategy: fc.constantFrom(constants.Z_DEFAULT_STRATEGY, constants.Z_FIXED),
  });
  fc.assert(
    fc.property(repetitive, options, (data, settings) => {
      const packed = deflateRawSync(data, settings);
      return inflatesPast(packed, data.length - 1) && !inflatesPast(packed, data.length);
    }),
    { seed: 1, numRuns: 60 },
  );
});

it.each([0, 100, 256 * 1024 - 1, 256 * 1024, 3_000_000])('inflates %d bytes', (size) => {
  const data = Buffer.alloc(size, 'some text ');
  expect(data.equals(decode(deflateSync(data), '<</Filter/FlateDecode>>').bytes)).toBe(true);
});

it('keeps the start of data that breaks off', () => {
  const text = Array.from({ length: 900 }, (_, line) => `line ${line * line}\n`).join('');
  const start = toBinary(decode(deflateSync(text).subarray(0, 1500), '<</Filter/FlateDecode>>').bytes);
  expect(start.length).toBeGreaterThan(1500);
  expect(text.startsWith(start)).toBe(true);
});

it('stops inflating when its watcher has seen enough', () => {
  const text = Array.from({ length: 9000 }, (_, line) => `line ${line * line}\n`).join('');
  const dict = new Parser(fromBinary('<</Filter/FlateDecode>>')).value();
  const { bytes, isWhole } = decodeFilters(deflateSync(text), dict, new Resolver(), (part) =>
    toBinary(part).includes('line 100\n'),
  );
  expect(isWhole).toBe(false);
  expect(bytes.length).toBeLessThan(text.length / 10);
});

it('undoes each PNG predictor', () => {
  const rows = [0, 10, 20, 1, 5, 5, 2, 1, 1, 3, 4, 4, 4, 1, 1];
  const { bytes } = decode(
    deflateSync(Buffer.from(rows)),
    '<</Filter/FlateDecode/DecodeParms<</Predictor 15/Columns 2>>>>',
  );
  expect([...bytes]).toEqual([10, 20, 5, 10, 6, 11, 7, 13, 8, 14]);
});

it('applies a chain of filters', () => {
  const hex = fromBinary(`${deflateSync('chained').toString('hex')}>`);
  expect(toBinary(decode(hex, '<</Filter[/ASCIIHexDecode/FlateDecode]>>').bytes)).toBe('chained');
});
