import { hashKey, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { queryClient } from '@/lib/api/query-client';
import { createCoalescedTask } from '@/lib/async/coalesced-task';
import { combineStopFunctions } from '@/lib/async/stop-functions';

import { subscribeToEvent, type EventType } from './events';

const COALESCING_DELAY_MS = 200;

export async function invalidateQueries(filters?: QueryFilters): Promise<void> {
  // Invalidation alone reuses a first fetch that is in flight, whose response may predate the event.
  await queryClient.cancelQueries({ ...filters, type: 'active' });
  await queryClient.invalidateQueries(filters);
}

/** Refetch `queryKey` once per burst of `eventTypes`. Returns the unsubscribe function. */
export function invalidateOnEvents(eventTypes: EventType[], queryKey: QueryKey): () => void {
  const task = createCoalescedTask(() => invalidateQueries({ queryKey }), COALESCING_DELAY_MS);
  const unsubscribeFunctions = eventTypes.map((type) => subscribeToEvent(type, task.schedule));
  return combineStopFunctions([task.cancel, ...unsubscribeFunctions]);
}

/** Apply invalidateOnEvents while the component is mounted. Arguments are compared by value. */
export function useInvalidateOnEvents(eventTypes: EventType[], queryKey: QueryKey): void {
  const startInvalidation = useEffectEvent(() => invalidateOnEvents(eventTypes, queryKey));
  const argumentsHash = hashKey([eventTypes, queryKey]);
  useEffect(() => startInvalidation(), [argumentsHash]);
}
