import type { ConversationResponse } from '@/lib/api/generated';
import {
  buildSortKey,
  isInRange,
  sortNewestFirst,
  truncateRange,
  type LoadedRange,
} from '@/lib/cache/loaded-range';
import { mergeByVersion } from '@/lib/cache/versions';

import { getListKey, matchesInboxQuery, type InboxQuery } from './folders';

const MAX_STORED_LIST_COUNT = 12;
const MAX_STORED_LIST_LENGTH = 30;

/** A list holds no ids: its rows are the cached conversations that match `query` within `range`. */
export type InboxList = { query: InboxQuery; userId: string; range: LoadedRange };

export type InboxState = {
  conversationsById: Record<string, ConversationResponse>;
  /** Most recently fetched first. */
  lists: InboxList[];
  /** Recently opened conversations, which are stored even if no list includes them. */
  recentIds: string[];
};

export function getConversationSortKey({ lastActivityAt, id }: ConversationResponse): string {
  return buildSortKey(lastActivityAt, id);
}

export function findList(state: InboxState, query: InboxQuery): InboxList | undefined {
  return state.lists.find((list) => getListKey(list.query) === getListKey(query));
}

export function selectListConversations(
  state: InboxState,
  { query, userId, range }: InboxList,
): ConversationResponse[] {
  const conversations = Object.values(state.conversationsById).filter(
    (conversation) =>
      matchesInboxQuery(conversation, query, userId) &&
      isInRange(getConversationSortKey(conversation), range),
  );
  return sortNewestFirst(conversations, getConversationSortKey);
}

/** Return the ids of the rows of `query`, or undefined if it has never been loaded. */
export function selectConversationIds(state: InboxState, query: InboxQuery): string[] | undefined {
  const list = findList(state, query);
  return list && selectListConversations(state, list).map((conversation) => conversation.id);
}

/** Reduce `state` to the first page of the recent lists, and the recently opened conversations. */
export function getInboxSnapshot(state: InboxState): InboxState {
  const conversations = state.recentIds.flatMap((id) => state.conversationsById[id] ?? []);
  const lists: InboxList[] = [];
  for (const list of state.lists.slice(0, MAX_STORED_LIST_COUNT)) {
    const { range, items } = truncateRange(
      { range: list.range, items: selectListConversations(state, list) },
      MAX_STORED_LIST_LENGTH,
      getConversationSortKey,
    );
    conversations.push(...items);
    lists.push({ ...list, range });
  }
  return { ...state, conversationsById: mergeByVersion({}, conversations), lists };
}
