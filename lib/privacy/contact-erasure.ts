import { queryClient } from '@/lib/api/query-client';
import { combineStopFunctions } from '@/lib/async/stop-functions';
import { getServices } from '@/lib/device/services';
import { useInboxStore } from '@/lib/inbox/inbox-store';
import { useOutboxStore } from '@/lib/outbox/outbox-store';
import { subscribeToEvent } from '@/lib/realtime/events';
import { invalidateQueries } from '@/lib/realtime/query-invalidation';
import { clearDraftFiles } from '@/lib/threads/draft-files';
import { getDraftKey, setDraftText } from '@/lib/threads/draft-store';
import { useThreadStore } from '@/lib/threads/thread-store';

import { erasedConversationIds } from './erased-conversations';

function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

function eraseConversation(conversationId: string): void {
  erasedConversationIds.add(conversationId);
  useInboxStore.setState((state) => ({
    conversationsById: omitKey(state.conversationsById, conversationId),
  }));
  useThreadStore.setState((threads) => omitKey(threads, conversationId), true);
  useOutboxStore.setState(({ items }) => ({
    items: items.filter((item) => item.conversationId !== conversationId),
  }));
  for (const mode of ['message', 'note'] as const) {
    const draftKey = getDraftKey(conversationId, mode);
    setDraftText(draftKey, '');
    clearDraftFiles(draftKey);
  }
  void getServices().pushGateway.dismissNotifications(conversationId);
}

/** Files and query results are not indexed by contact, so all of them are fetched again. */
async function discardFetchedData(): Promise<void> {
  await getServices().fileStorage.deleteDownloads();
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  await invalidateQueries();
}

/** Remove each erased contact from this phone. Returns the stop function. */
export function startContactErasure(): () => void {
  return combineStopFunctions([
    subscribeToEvent('contact.erased', ({ data }) => {
      data.conversationIds.forEach(eraseConversation);
      void discardFetchedData();
    }),
    // The missed events may include an erasure.
    subscribeToEvent('sync.reset', discardFetchedData),
    () => erasedConversationIds.clear(),
  ]);
}
