import { queryClient } from '@/lib/api/query-client';
import { getServices } from '@/lib/device/services';
import { useInboxStore } from '@/lib/inbox/inbox-store';
import { useOutboxStore } from '@/lib/outbox/outbox-store';
import { subscribeToEvent } from '@/lib/realtime/events';
import { getDraftKey, setDraftText } from '@/lib/threads/draft-store';
import { useThreadStore } from '@/lib/threads/thread-store';
import { invalidateQueries } from '@/lib/realtime/query-invalidation';

function omitKeys<Value>(record: Record<string, Value>, keys: string[]): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));
}

function removeConversations(conversationIds: string[]): void {
  useInboxStore.setState((state) => ({
    conversationsById: omitKeys(state.conversationsById, conversationIds),
  }));
  useThreadStore.setState((threads) => omitKeys(threads, conversationIds), true);
  useOutboxStore.setState(({ items }) => ({
    items: items.filter((item) => !conversationIds.includes(item.conversationId)),
  }));
  for (const conversationId of conversationIds) {
    setDraftText(getDraftKey(conversationId, 'message'), '');
    setDraftText(getDraftKey(conversationId, 'note'), '');
  }
}

/** Files and query results are not indexed by contact, so all of them are fetched again. */
async function discardFetchedData(): Promise<void> {
  await getServices().fileStorage.deleteDownloads();
  queryClient.removeQueries({ type: 'inactive' });
  await invalidateQueries();
}

/** Remove each erased contact from this phone. Returns the stop function. */
export function startContactErasure(): () => void {
  return subscribeToEvent('contact.erased', ({ data }) => {
    removeConversations(data.conversationIds);
    void discardFetchedData();
  });
}
