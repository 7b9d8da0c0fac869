import type { MessageResponse } from '@/lib/api/generated';
import {
  buildSortKey,
  isInRange,
  sortNewestFirst,
  truncateRange,
  type LoadedRange,
} from '@/lib/cache/loaded-range';
import { mergeByVersion } from '@/lib/cache/versions';

const MAX_STORED_THREAD_COUNT = 20;
const MAX_STORED_THREAD_LENGTH = 50;
/** At 3 bytes per character, this stays below Android's limit of 2 MB per AsyncStorage key. */
const MAX_STORED_CHARACTER_COUNT = 600_000;

export type Thread = {
  /** Can include messages outside `range`, which stay hidden until their page is loaded. */
  messagesById: Record<string, MessageResponse>;
  /** Undefined until the first page has loaded. */
  range?: LoadedRange;
  openedAt: number;
};

/** Threads by conversation id. */
export type ThreadState = Record<string, Thread>;

export function getMessageSortKey({ createdAt, id }: MessageResponse): string {
  return buildSortKey(createdAt, id);
}

/** Return the messages in the thread's loaded range, newest first. */
export function selectLoadedMessages({ messagesById, range }: Thread): MessageResponse[] {
  const messages = Object.values(messagesById).filter(
    (message) => !range || isInRange(getMessageSortKey(message), range),
  );
  return sortNewestFirst(messages, getMessageSortKey);
}

/** Reduce `state` to the latest page of the most recently opened threads. */
export function getThreadSnapshot(state: ThreadState): ThreadState {
  const recentEntries = Object.entries(state)
    .sort(([, first], [, second]) => second.openedAt - first.openedAt)
    .slice(0, MAX_STORED_THREAD_COUNT);
  const snapshot: ThreadState = {};
  let characterCount = 0;

  for (const [conversationId, thread] of recentEntries) {
    if (!thread.range) continue;
    const { range, items } = truncateRange(
      { range: thread.range, items: selectLoadedMessages(thread) },
      MAX_STORED_THREAD_LENGTH,
      getMessageSortKey,
    );
    const messagesById = mergeByVersion({}, items);
    characterCount += JSON.stringify(messagesById).length;
    if (characterCount > MAX_STORED_CHARACTER_COUNT) break;
    snapshot[conversationId] = { ...thread, range, messagesById };
  }
  return snapshot;
}
