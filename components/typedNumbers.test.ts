import { wholeNumberSchema } from './typedNumbers';

const fontSize = wholeNumberSchema(10, 24);

test.each(['12', ' 12 ', '012', '１２', '١٢', '\u200e12\u00a0'])('%j is 12', (typed) => {
  expect(fontSize.parse(typed)).toBe(12);
});

test.each(['', ' ', '9', '25', '12.5', '12,5', '-12', '1e1', '0x10', '1 2', 'twelve', '9'.repeat(400)])(
  '%j is refused with the bounds',
  (typed) => {
    expect(fontSize.safeParse(typed).error?.issues[0].message).toBe('Enter a whole number from 10 to 24');
  },
);
