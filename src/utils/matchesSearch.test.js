import { matchesSearch } from './matchesSearch';

test.each([
  ['Blue Cross Blue Shield', 'bluecross'],
  ['UnitedHealthcare', ' united health '],
  ['Nuevo México', 'mexico'],
])('"%s" matches "%s"', (text, searchText) => {
  expect(matchesSearch(text, searchText)).toBe(true);
});

test('every word of the search must match', () => {
  expect(matchesSearch('New York', 'new jersey')).toBe(false);
});
