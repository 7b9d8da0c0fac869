import { addDays } from 'date-fns/addDays';
import { parse } from 'date-fns/parse';

import type { OpeningIntervalRequest } from '@/lib/api/generated';
import { formatDate, formatTime } from '@/lib/format/dates';

/** 0 is Monday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

// No timezone changes its offset on this date, so every clock time exists on it.
const REFERENCE_MONDAY = new Date(2024, 0, 8);
const HOUR_MS = 3_600_000;

export function formatWeekday(weekday: number, length: 'short' | 'long' = 'long'): string {
  const pattern = length === 'long' ? 'EEEE' : 'EEE';
  const name = formatDate(addDays(REFERENCE_MONDAY, weekday), pattern);
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export function parseClockTime(clockTime: string): Date {
  return parse(clockTime, 'HH:mm', REFERENCE_MONDAY);
}

/** Suggest an interval after the last one of `weekday`, or else the times of the nearest earlier day. */
export function suggestInterval(
  intervals: OpeningIntervalRequest[],
  weekday: number,
): OpeningIntervalRequest {
  const previous = intervals.filter((interval) => interval.weekday <= weekday).at(-1);
  if (!previous) return { weekday, opens: '08:00', closes: '17:00' };
  if (previous.weekday !== weekday) return { ...previous, weekday };
  const closingTime = parseClockTime(previous.closes).getTime();
  return {
    weekday,
    opens: formatTime(closingTime + HOUR_MS),
    closes: formatTime(closingTime + 4 * HOUR_MS),
  };
}

/** Return `intervals` with those of `weekday` replaced, ordered by weekday. */
export function replaceDayIntervals(
  intervals: OpeningIntervalRequest[],
  weekday: number,
  dayIntervals: OpeningIntervalRequest[],
): OpeningIntervalRequest[] {
  return [
    ...intervals.filter((interval) => interval.weekday < weekday),
    ...dayIntervals,
    ...intervals.filter((interval) => interval.weekday > weekday),
  ];
}
