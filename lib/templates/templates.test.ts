import wordingCases from '@/backend/tests/templates/wording_cases.json';
import { buildNumber } from '@/test/inbox-factories';
import { buildTemplate } from '@/test/template-factories';

import { convertToIdentifier } from './template-labels';
import { listMissingStarterSets, selectNumberTemplates } from './template-selection';
import { fillTemplate } from './variables';
import { findWordingViolations } from './wording';

test.each(wordingCases)('wording rules match the server: $body', ({ expected, ...texts }) => {
  const { header = '', body, footer = '' } = texts;

  expect(findWordingViolations({ header, body, footer })).toEqual(expected);
});

test('positional variables are filled per component', () => {
  const texts = { header: 'Job {{1}}', body: 'Hi {{1}}!', footer: '' };

  expect(fillTemplate(texts, { 'header.1': '42', '1': 'Ana' })).toBe('Job 42\n\nHi Ana!');
});

test('a typed name becomes one that Meta accepts', () => {
  expect(convertToIdentifier(' Één bezoek (2027) ')).toBe('een_bezoek_2027');
});

test('the contact language comes before the number language', () => {
  const templates = ['en', 'nl', 'pt_BR'].map((language) => buildTemplate({ language }));

  const selection = selectNumberTemplates(templates, buildNumber({ language: 'nl' }), 'pt');

  expect(selection.map((template) => template.language)).toEqual(['pt_BR', 'nl', 'en']);
});

test('templates of another account are left out', () => {
  const template = buildTemplate({ waBusinessAccountId: 'other' });

  expect(selectNumberTemplates([template], buildNumber())).toEqual([]);
});

test('numbers with the same account and language share a starter set', () => {
  expect(listMissingStarterSets([], [buildNumber(), buildNumber({ id: 'sales' })])).toHaveLength(1);
});
