import * as english from '@/locales/en';
import * as dutch from '@/locales/nl';

import { selectInterfaceLanguage } from '.';

function extractPlaceholders(resource) {
  if (typeof resource === 'string') return new Set(resource.match(/{{.+?}}/g));
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test("selects the first of the phone's languages that has a translation", () => {
  expect(selectInterfaceLanguage(['fy', 'nl', 'en'])).toBe('nl');
});

test("falls back to English when none of the phone's languages has a translation", () => {
  expect(selectInterfaceLanguage(['de', null])).toBe('en');
});

test('every Dutch text has the placeholders of its English text', () => {
  expect(extractPlaceholders(dutch)).toEqual(extractPlaceholders(english));
});
