import { nameSchema } from './nameSchema';

test.each([
  ['  Lease  ', 'Lease'],
  ['Lease.pdf', 'Lease'],
  ['Lease .PDF ', 'Lease'],
  ['Lease.pdf.pdf', 'Lease'],
  ['v1.2 notes', 'v1.2 notes'],
  ['Re\u0301sume\u0301', 'Résumé'],
  [`${'x'.repeat(120)}.pdf`, 'x'.repeat(120)],
])('%j is stored as %j', (typed, name) => {
  expect(nameSchema.parse(typed)).toBe(name);
});

test.each([
  ['', 'Enter a name'],
  [' .pdf', 'Enter a name'],
  ['..', 'Enter a name'],
  ['3/4: notes', "A name can't contain / or :"],
  ['x'.repeat(121), 'A name can have 120 characters. This one has 121'],
])('%j is refused with its cause', (typed, message) => {
  expect(nameSchema.safeParse(typed).error?.issues[0].message).toBe(message);
});
