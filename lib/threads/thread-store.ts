import { create } from 'zustand';

import type { MessageResponse } from '@/lib/api/generated';
import { registerCache } from '@/lib/cache/persistence';
import { mergeByVersion } from '@/lib/cache/versions';
import { subscribeToEvent } from '@/lib/realtime/events';

import { getThreadSnapshot, type Thread, type ThreadState } from './thread-state';

export const useThreadStore = create<ThreadState>(() => ({}));

export function getThread(conversationId: string): Thread | undefined {
  return useThreadStore.getState()[conversationId];
}

export function updateThread(conversationId: string, changes: Partial<Thread>): void {
  const thread = getThread(conversationId) ?? { messagesById: {}, openedAt: Date.now() };
  useThreadStore.setState({ [conversationId]: { ...thread, ...changes } });
}

/** Cache `message`, from an event or a response, if its thread has been opened. */
export function storeMessage(message: MessageResponse): void {
  const thread = getThread(message.conversationId);
  if (!thread) return;
  const messagesById = mergeByVersion(thread.messagesById, [message]);
  if (messagesById !== thread.messagesById) updateThread(message.conversationId, { messagesById });
}

registerCache('threads', useThreadStore, getThreadSnapshot);
subscribeToEvent('message.new', ({ data }) => storeMessage(data));
subscribeToEvent('message.status', ({ data }) => storeMessage(data));
subscribeToEvent('message.updated', ({ data }) => storeMessage(data));
subscribeToEvent('sync.reset', () => useThreadStore.setState({}, true));
