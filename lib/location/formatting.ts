import { isSameDay } from 'date-fns/isSameDay';

import type { SharingWindow } from '@/lib/api/generated';
import { formatDate, formatDateTime, formatTime, type DateInput } from '@/lib/format/dates';
import { getInterfaceLanguage, i18n } from '@/lib/i18n';

/** "350 m", "2.1 km" or "128 km". */
export function formatDistance(distanceMeters: number): string {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  if (roundedMeters < 1000) return `${roundedMeters} m`;
  const options = { maximumFractionDigits: distanceMeters < 100_000 ? 1 : 0 };
  return `${(distanceMeters / 1000).toLocaleString(getInterfaceLanguage(), options)} km`;
}

/** "17:30" on the day of `reference`, and otherwise "Mon 11 Jan 08:00". */
export function formatBoundary(time: DateInput, reference: DateInput = Date.now()): string {
  return isSameDay(time, reference) ? formatTime(time) : formatDate(time, 'EEE d MMM HH:mm');
}

/** "Now, until 17:30" or "Tomorrow 08:00 – 17:30". */
export function formatWindow({ start, end }: SharingWindow): string {
  if (end === null) return i18n.t('sharing.window.continuous');
  if (Date.parse(start) > Date.now()) {
    return `${formatDateTime(start)} – ${formatBoundary(end, start)}`;
  }
  return i18n.t('sharing.window.active', { time: formatBoundary(end) });
}
