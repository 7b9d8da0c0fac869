import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';

import { countConversations, type FolderCountsResponse } from '@/lib/api/generated';
import { registerCache } from '@/lib/cache/persistence';
import { useInvalidateOnEvents } from '@/lib/realtime/query-invalidation';

import { getFilterKey, type InboxFilter } from './folders';

const useFolderCountStore = create<Record<string, FolderCountsResponse>>(() => ({}));

registerCache('folder-counts', useFolderCountStore);

/** Return the cached counts for a filter, and refetch them after conversations change. */
export function useFolderCounts({ numberId, labelId }: InboxFilter = {}):
  FolderCountsResponse | undefined {
  const filterKey = getFilterKey({ numberId, labelId });
  const queryKey = ['folder-counts', filterKey];

  useQuery({
    queryKey,
    async queryFn({ signal }) {
      const { data: counts } = await countConversations({ query: { numberId, labelId }, signal });
      useFolderCountStore.setState({ [filterKey]: counts });
      return counts;
    },
    notifyOnChangeProps: [],
  });
  useInvalidateOnEvents(['conversation.updated'], queryKey);

  return useFolderCountStore((countsByFilterKey) => countsByFilterKey[filterKey]);
}
