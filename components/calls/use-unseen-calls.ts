import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { markCallsSeen, type CallCountsResponse } from '@/lib/api/generated';
import { getCallCountsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useDirectoryStore } from '@/lib/directory/directory-store';

export function useUnseenCallCounts(): CallCountsResponse {
  const enabled = useDirectoryStore((state) => state.capabilities?.calls === true);
  // Call events invalidate the counts.
  const { data } = useQuery({ ...getCallCountsOptions(), enabled, staleTime: Infinity });
  return data ?? { missed: 0, voicemail: 0 };
}

/** Mark the missed calls of `conversationId` as seen while its thread is on screen. */
export function useMarkCallsSeen(conversationId: string): void {
  const isVisible = useIsScreenVisible();
  const missedCount = useUnseenCallCounts().missed;

  useEffect(() => {
    if (!isVisible || missedCount === 0) return;
    void markCallsSeen({ body: { conversationId }, throwOnError: false });
  }, [conversationId, isVisible, missedCount]);
}
