import fc from 'fast-check';

import { formatCount } from './counts';
import { formatLanguageName } from './languages';
import { getInitials } from './names';
import { formatPhoneNumber } from './phone-numbers';
import { matchesQuery } from './search-text';

test.each([
  ['Sanne de Vries', 'SV'],
  ['  piotr ', 'P'],
  ['🔧 Émile (Zola)', 'ÉZ'],
  ['Олена Коваль', 'ОК'],
  ['+31 6 5550 1873', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('initials contain only letters, whatever the name is', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (name) => {
      expect(getInitials(name)).toMatch(/^[\p{L}\p{M}]*$/u);
    }),
    { seed: 1 },
  );
});

test('groups the digits of a phone number', () => {
  expect(formatPhoneNumber('+31775550142')).toBe('+31 77 555 0142');
});

test('leaves a value that is not a phone number unchanged', () => {
  expect(formatPhoneNumber('anonymous')).toBe('anonymous');
});

test.each([
  ['de', 'German'],
  ['pt_BR', 'Portuguese'],
  ['xx', 'xx'],
])('names the language %s as %s', (languageTag, expected) => {
  expect(formatLanguageName(languageTag)).toBe(expected);
});

test.each([
  [99, '99'],
  [100, '99+'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test('matches a query regardless of case, diacritics and surrounding spaces', () => {
  expect(matchesQuery('België', ' BELGIE ')).toBe(true);
});
