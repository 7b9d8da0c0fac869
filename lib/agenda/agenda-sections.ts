import { startOfDay } from 'date-fns/startOfDay';

import type { CallbackResponse } from '@/lib/api/generated';

/** `day` is the start of a local day in milliseconds. */
export type AgendaSection = { day: number | 'overdue'; callbacks: CallbackResponse[] };

export function isOverdue(callback: CallbackResponse, now: number): boolean {
  return callback.status === 'booked' && Date.parse(callback.dueAt) < now;
}

/** Group `callbacks`, which are in order of due time, into the overdue ones and then days. */
export function groupCallbacks(callbacks: CallbackResponse[], now: number): AgendaSection[] {
  const callbacksByDay = new Map<AgendaSection['day'], CallbackResponse[]>([['overdue', []]]);
  for (const callback of callbacks) {
    const day = isOverdue(callback, now) ? 'overdue' : startOfDay(callback.dueAt).getTime();
    callbacksByDay.set(day, [...(callbacksByDay.get(day) ?? []), callback]);
  }
  return [...callbacksByDay]
    .map(([day, dayCallbacks]) => ({ day, callbacks: dayCallbacks }))
    .filter((section) => section.callbacks.length > 0);
}
