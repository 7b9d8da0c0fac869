import fc from 'fast-check';

import { splitTextSpans } from './text-spans';

const findTargets = (text) => splitTextSpans(text, [], 'NL').filter(({ type }) => type !== 'plain');

test('a link excludes the punctuation after it', () => {
  expect(findTargets('See https://example.com/a.')).toMatchObject([
    { url: 'https://example.com/a' },
  ]);
});

test('a national phone number uses the country of the business number', () => {
  expect(findTargets('Call 06-12345678')).toMatchObject([{ phoneE164: '+31612345678' }]);
});

test.each(['file:///data/notes.txt', 'Invoice 0418 of 12-03-2026', 'Code F.22'])(
  '"%s" has nothing to tap',
  (text) => {
    expect(findTargets(text)).toEqual([]);
  },
);

test('the spans always join to the original text', () => {
  const partArbitrary = fc.oneof(
    fc.string(),
    fc.constantFrom(' https://example.com/?n=', '+31612345678', ' a@example.com', '🔥', '\r\n'),
  );

  fc.assert(
    fc.property(fc.array(partArbitrary), (parts) => {
      const spans = splitTextSpans(parts.join(''), [], 'NL');

      expect(spans.map(({ text }) => text).join('')).toBe(parts.join(''));
    }),
    { seed: 1 },
  );
});
