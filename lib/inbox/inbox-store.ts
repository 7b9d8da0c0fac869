import { create } from 'zustand';

import type { ConversationResponse } from '@/lib/api/generated';
import { registerCache } from '@/lib/cache/persistence';
import { mergeByVersion } from '@/lib/cache/versions';
import { erasedConversationIds } from '@/lib/privacy/erased-conversations';
import { subscribeToEvent } from '@/lib/realtime/events';

import { getInboxSnapshot, type InboxState } from './inbox-state';

const MAX_RECENT_COUNT = 20;

export const useInboxStore = create<InboxState>(() => ({
  conversationsById: {},
  lists: [],
  recentIds: [],
}));

/** Cache `conversation`, from an event or a response, unless a newer version is cached. */
export function storeConversation(conversation: ConversationResponse): void {
  if (erasedConversationIds.has(conversation.id)) return;
  useInboxStore.setState((state) => ({
    conversationsById: mergeByVersion(state.conversationsById, [conversation]),
  }));
}

export function addRecentConversation(conversationId: string): void {
  useInboxStore.setState(({ recentIds }) => ({
    recentIds: [...new Set([conversationId, ...recentIds])].slice(0, MAX_RECENT_COUNT),
  }));
}

export function useCachedConversation(conversationId: string): ConversationResponse | undefined {
  return useInboxStore((state) => state.conversationsById[conversationId]);
}

registerCache('inbox', useInboxStore, getInboxSnapshot);
subscribeToEvent('conversation.updated', ({ data }) => storeConversation(data));
// After a database restore, the cached versions can be higher than the server's.
subscribeToEvent('sync.reset', () => useInboxStore.setState(useInboxStore.getInitialState()));
