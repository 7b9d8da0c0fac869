import fc from 'fast-check';

import { completeMention, findMentionQuery, findMentions } from './mentions';

const COLLEAGUES = [
  { id: 'jan-smit', name: 'Jan Smit' },
  { id: 'jan-visser', name: 'Jan Visser' },
  { id: 'anne', name: 'Anne Bos' },
  { id: 'anne-marie', name: 'Anne-Marie de Wit' },
  { id: 'omer', name: 'Ömer Kaya' },
];

const findUserIds = (text) => findMentions(text, COLLEAGUES).flatMap(({ userIds }) => userIds);

test.each([
  ['@ömer, can you go?', ['omer']],
  ['Ask @Anne-Marie', ['anne-marie']],
  ['(@Anne and @Jan Visser)', ['anne', 'jan-visser']],
  ['@Jan is ambiguous', []],
  ['@Anneke is no colleague', []],
  ['Mail info@anne.example', []],
])('"%s" mentions %j', (text, expectedIds) => {
  expect(findUserIds(text)).toEqual(expectedIds);
});

test('the query ends at the cursor', () => {
  expect(findMentionQuery('Ask @An tomorrow', 7)).toBe('An');
});

test('a picked colleague is the only one mentioned, whatever follows the cursor', () => {
  const suffixArbitrary = fc.string().filter((suffix) => !suffix.includes('@'));

  fc.assert(
    fc.property(fc.constantFrom(...COLLEAGUES), suffixArbitrary, (colleague, suffix) => {
      const text = completeMention(`Ask @a${suffix}`, 6, colleague, COLLEAGUES);

      expect(findUserIds(text)).toEqual([colleague.id]);
    }),
    { seed: 1 },
  );
});
