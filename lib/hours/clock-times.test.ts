import { formatWeekday, replaceDayIntervals, suggestInterval } from './clock-times';

const mondayMorning = { weekday: 0, opens: '09:00', closes: '12:00' };
const fridayEvening = { weekday: 4, opens: '18:00', closes: '22:30' };

test('weekday 0 is Monday', () => {
  expect(formatWeekday(0)).toBe('Monday');
});

test('suggests the times of the nearest earlier day for a closed day', () => {
  expect(suggestInterval([mondayMorning, fridayEvening], 2)).toEqual({
    ...mondayMorning,
    weekday: 2,
  });
});

test('suggests a second interval that continues past midnight', () => {
  expect(suggestInterval([fridayEvening], 4)).toEqual({
    weekday: 4,
    opens: '23:30',
    closes: '02:30',
  });
});

test('keeps the intervals in weekday order when a day opens', () => {
  const tuesday = { ...mondayMorning, weekday: 1 };

  const intervals = replaceDayIntervals([mondayMorning, fridayEvening], 1, [tuesday]);

  expect(intervals).toEqual([mondayMorning, tuesday, fridayEvening]);
});
