import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useStoreLoader, type StoreLoader } from '@/hooks/use-store-loader';
import type { MessageResponse } from '@/lib/api/generated';
import { useOutboxStore } from '@/lib/outbox/outbox-store';
import { getPendingMessage } from '@/lib/outbox/pending-message';
import { loadOlderMessages, refreshThread } from '@/lib/threads/thread-actions';
import { selectLoadedMessages } from '@/lib/threads/thread-state';
import { useThreadStore } from '@/lib/threads/thread-store';

type ThreadViewState = {
  /** The loaded messages, oldest first, followed by the conversation's outbox items. */
  messages: MessageResponse[];
  isLoaded: boolean;
  loader: StoreLoader;
  /** Undefined once the first message of the conversation is loaded. */
  olderPageLoader?: StoreLoader;
};

export function useThread(conversationId: string): ThreadViewState {
  const thread = useThreadStore((state) => state[conversationId]);
  const outboxItems = useOutboxStore(
    useShallow((state) => state.items.filter((item) => item.conversationId === conversationId)),
  );
  const loader = useStoreLoader(['thread', conversationId], () => refreshThread(conversationId));
  const olderPageLoader = useStoreLoader(
    ['thread-older-page', conversationId],
    () => loadOlderMessages(conversationId),
    { isManual: true },
  );

  const messages = useMemo(() => {
    const storedMessages = thread ? selectLoadedMessages(thread).reverse() : [];
    const pendingItems = outboxItems.filter((item) => !thread?.messagesById[item.id]);
    return [...storedMessages, ...pendingItems.map(getPendingMessage)];
  }, [thread, outboxItems]);

  return {
    messages,
    isLoaded: Boolean(thread?.range),
    loader,
    olderPageLoader: thread?.range?.oldestSortKey ? olderPageLoader : undefined,
  };
}
