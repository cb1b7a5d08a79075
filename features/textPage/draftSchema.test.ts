import { draftSchema, missingPhrase } from './draftSchema';

const typed = { title: '  Cover ', body: '  Indented\n', pageSize: 'A4', fontSize: ' １４' };
const messageFor = (change) => draftSchema.safeParse({ ...typed, ...change }).error?.issues[0].message;

test('the title and size are tidied, and the body is kept as typed', () => {
  expect(draftSchema.parse(typed)).toEqual({ title: 'Cover', body: '  Indented\n', pageSize: 'A4', fontSize: 14 });
});

test('each rule has its message', () => {
  expect(messageFor({ body: ' \n\t' })).toBe('Type the text for the page');
  expect(messageFor({ body: 'x'.repeat(50_000), title: 'x'.repeat(200) })).toBeUndefined();
  expect(messageFor({ body: 'x'.repeat(50_003) })).toBe('Too long by 3. The limit is 50000 characters');
  expect(messageFor({ title: 'x'.repeat(201) })).toBe('Too long by 1. The limit is 200 characters');
  expect(messageFor({ fontSize: '25' })).toBe('Enter a whole number from 10 to 24');
});

test('missing characters are named, by code where they cannot be seen', () => {
  const missing = ['密', '😀', '\u0007', '码'];
  expect(missingPhrase('a 密 😀 \u0007', missing)).toBe(
    "The font can't show 密, 😀 and U+0007. Remove or replace them.",
  );
  expect(missingPhrase('plain', missing)).toBeUndefined();
});
