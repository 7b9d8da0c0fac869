import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

const SERVICE_WINDOW_HOURS = 24;

/** Return the minutes for which WhatsApp still accepts free text; 0 if the window is closed. */
export function getRemainingWindowMinutes(
  lastCustomerMessageAt: string | null,
  now: number,
): number {
  if (!lastCustomerMessageAt) return 0;
  const closesAt = addHours(lastCustomerMessageAt, SERVICE_WINDOW_HOURS);
  return Math.max(0, differenceInMinutes(closesAt, now, { roundingMethod: 'ceil' }));
}
