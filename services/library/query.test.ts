import { queryDocuments, recentOutputs } from './query';

const document = (name, origin, sizeBytes, day) => ({
  name,
  origin,
  sizeBytes,
  createdAt: `2030-01-0${day}T00:00:00.000Z`,
});
const library = [
  document('Scan 14', 'imported', 10, 1),
  document('scan 4', 'imported', 30, 2),
  document('Straße Café', 'created', 20, 3),
  ...[10, 2, 1, 3, 4, 5].map((part) => document(`Book_part${part}`, 'output', 1, 4)),
];
const namesOf = (query) => queryDocuments(library, { sortBy: 'name', ...query }).map(({ name }) => name);

test('sorts by date, name or size', () => {
  expect(namesOf({ search: 's', sortBy: 'date' })).toEqual(['Straße Café', 'scan 4', 'Scan 14']);
  expect(namesOf({ search: 's', sortBy: 'name' })).toEqual(['scan 4', 'Scan 14', 'Straße Café']);
  expect(namesOf({ search: 's', sortBy: 'size' })).toEqual(['scan 4', 'Straße Café', 'Scan 14']);
});

test('search ignores case, accents, word order and a typed extension, and takes symbols as text', () => {
  expect(namesOf({ search: ' CAFE strasse.pdf' })).toEqual(['Straße Café']);
  expect(namesOf({ search: '.*' })).toEqual([]);
});

test('keeps the order when no sort is asked for', () => {
  expect(namesOf({ search: 'scan', sortBy: undefined })).toEqual(['Scan 14', 'scan 4']);
});

test('filters by origin', () => {
  expect(namesOf({ origin: 'created' })).toEqual(['Straße Café']);
  expect(namesOf({ origin: 'all' })).toHaveLength(library.length);
});

test('the five recent outputs of one job come in the order of their parts', () => {
  expect(recentOutputs(library).map(({ name }) => name)).toEqual([1, 2, 3, 4, 5].map((part) => `Book_part${part}`));
});
