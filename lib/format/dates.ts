import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { nl } from 'date-fns/locale/nl';

import { getInterfaceLanguage, i18n } from '@/lib/i18n';

/** A Date, an ISO 8601 timestamp or milliseconds since the epoch. */
export type DateInput = Date | string | number;

// Dutch abbreviates a weekday to two letters, which date-fns calls the 'short' width.
const localizeDutchDay: typeof nl.localize.day = (day, options) =>
  nl.localize.day(day, options?.width === 'abbreviated' ? { width: 'short' } : options);

const DATE_LOCALES = {
  en: enGB,
  nl: { ...nl, localize: { ...nl.localize, day: localizeDutchDay } },
};

/** Format `date` with a date-fns `pattern`, in the interface language and the device's time zone. */
export function formatDate(date: DateInput, pattern: string): string {
  return format(date, pattern, { locale: DATE_LOCALES[getInterfaceLanguage()] });
}

/** "09:05" */
export function formatTime(date: DateInput): string {
  return formatDate(date, 'HH:mm');
}

/** "4 Jan", with the year if it differs from that of `now`. */
export function formatShortDate(date: DateInput, now: DateInput = Date.now()): string {
  return formatDate(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Friday 8 January", with the year if it differs from that of `now`. */
export function formatLongDate(date: DateInput, now: DateInput = Date.now()): string {
  return formatDate(date, isSameYear(date, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

function getRelativeDayName(date: DateInput, now: DateInput): string | undefined {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === -1) return i18n.t('common.yesterday');
  if (dayOffset === 0) return i18n.t('common.today');
  if (dayOffset === 1) return i18n.t('common.tomorrow');
  return undefined;
}

/** "Yesterday", "Today", "Tomorrow" or "Friday 8 January". */
export function formatDayHeading(date: DateInput, now: DateInput = Date.now()): string {
  return getRelativeDayName(date, now) ?? formatLongDate(date, now);
}

/** "Yesterday 18:43" or "4 Jan 18:43". */
export function formatDateTime(date: DateInput, now: DateInput = Date.now()): string {
  return `${getRelativeDayName(date, now) ?? formatShortDate(date, now)} ${formatTime(date)}`;
}

/** The timestamp of a list row: "10:23", "Yesterday", "Friday" or "4 Jan". */
export function formatListTimestamp(date: DateInput, now: DateInput = Date.now()): string {
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays <= 0) return formatTime(date);
  if (ageInDays === 1) return i18n.t('common.yesterday');
  return ageInDays < 7 ? formatDate(date, 'EEEE') : formatShortDate(date, now);
}

/** "3 minutes ago" or "in 2 hours". */
export function formatRelativeTime(date: DateInput, now: DateInput = Date.now()): string {
  const locale = DATE_LOCALES[getInterfaceLanguage()];
  return formatDistanceStrict(date, now, { addSuffix: true, locale });
}

/** "0:24" or "12:05". */
export function formatDuration(durationSeconds: number): string {
  const seconds = String(Math.floor(durationSeconds % 60)).padStart(2, '0');
  return `${Math.floor(durationSeconds / 60)}:${seconds}`;
}
