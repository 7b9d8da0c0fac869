import { i18n } from '@/lib/i18n';

import { formatDayHeading, formatDuration, formatListTimestamp } from './dates';

const NOW = '2027-01-12T00:30';

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['2027-01-12T00:05', '00:05'],
  ['2027-01-11T23:59', 'Yesterday'],
  ['2027-01-06T12:00', 'Wednesday'],
  ['2027-01-05T12:00', '5 Jan'],
  ['2026-12-31T12:00', '31 Dec 2026'],
])('formats the list timestamp %s as %s', (timestamp, expected) => {
  expect(formatListTimestamp(timestamp, NOW)).toBe(expected);
});

test.each([
  ['2027-01-12T23:00', 'Today'],
  ['2027-01-13T00:00', 'Tomorrow'],
  ['2027-01-08T12:00', 'Friday 8 January'],
])('formats the day heading %s as %s', (timestamp, expected) => {
  expect(formatDayHeading(timestamp, NOW)).toBe(expected);
});

test('formats dates in the interface language', async () => {
  await i18n.changeLanguage('nl');

  expect(formatDayHeading('2027-01-08T12:00', NOW)).toBe('vrijdag 8 januari');
});

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [725, '12:05'],
])('formats a duration of %d seconds as %s', (durationSeconds, expected) => {
  expect(formatDuration(durationSeconds)).toBe(expected);
});
