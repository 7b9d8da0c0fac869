import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';

import { usePagedQuery } from '@/hooks/use-paged-query';
import { listCallbacks } from '@/lib/api/generated';
import { listCallbacksQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useInvalidateOnEvents } from '@/lib/realtime/query-invalidation';

/** Load every page of the booked callbacks and of those done today, and keep them current. */
export function useAgenda(now: number) {
  const doneSince = startOfDay(now).toISOString();
  const query = usePagedQuery(listCallbacksQueryKey({ query: { doneSince } }), (cursor) =>
    listCallbacks({ query: { doneSince, cursor } }),
  );
  useInvalidateOnEvents(['callback.updated', 'contact.erased'], listCallbacksQueryKey());

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}
