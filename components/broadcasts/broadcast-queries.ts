import { skipToken, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/use-paged-query';
import {
  getBroadcast,
  listBroadcastRecipients,
  listBroadcasts,
  previewBroadcastAudience,
  type AudienceRequest,
  type BroadcastResponse,
  type RecipientStatus,
} from '@/lib/api/generated';
import { queryClient } from '@/lib/api/query-client';
import { createCoalescedTask } from '@/lib/async/coalesced-task';
import { subscribeToEvent } from '@/lib/realtime/events';

const LISTS_QUERY_KEY = 'broadcastLists';
// A running broadcast reports its progress four times a second, which is too often to refetch.
const LIST_REFETCH_DELAY_MS = 1500;

const listRefetch = createCoalescedTask(
  () => queryClient.invalidateQueries({ queryKey: [LISTS_QUERY_KEY] }),
  LIST_REFETCH_DELAY_MS,
);

function selectNewest(broadcast: BroadcastResponse): BroadcastResponse {
  const cached = queryClient.getQueryData<BroadcastResponse>(['broadcast', broadcast.id]);
  return cached && cached.version > broadcast.version ? cached : broadcast;
}

export function storeBroadcast(broadcast: BroadcastResponse): void {
  queryClient.setQueryData(['broadcast', broadcast.id], selectNewest(broadcast));
}

subscribeToEvent('broadcast.updated', ({ data }) => {
  storeBroadcast(data);
  listRefetch.schedule();
});

export function useBroadcast(broadcastId: string) {
  return useQuery({
    queryKey: ['broadcast', broadcastId],
    queryFn: async () =>
      selectNewest((await getBroadcast({ path: { broadcast_id: broadcastId } })).data),
  });
}

export function useBroadcasts() {
  return usePagedQuery([LISTS_QUERY_KEY], (cursor) => listBroadcasts({ query: { cursor } }));
}

export function useRecipients(broadcastId: string, status?: RecipientStatus) {
  return usePagedQuery([LISTS_QUERY_KEY, broadcastId, status], (cursor) =>
    listBroadcastRecipients({ path: { broadcast_id: broadcastId }, query: { status, cursor } }),
  );
}

export function useAudienceCounts(body: AudienceRequest | undefined) {
  return useQuery({
    queryKey: ['broadcastAudience', body],
    queryFn: body ? async () => (await previewBroadcastAudience({ body })).data : skipToken,
    gcTime: 0,
  });
}
