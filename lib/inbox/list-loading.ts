import { listConversations } from '@/lib/api/generated';
import {
  getPageRange,
  isInRange,
  isRangeCurrent,
  type LoadedRange,
} from '@/lib/cache/loaded-range';
import { getSyncGeneration } from '@/lib/cache/sync-store';
import { mergeByVersion } from '@/lib/cache/versions';
import { erasedConversationIds } from '@/lib/privacy/erased-conversations';
import { getSessionUser } from '@/lib/session/session-store';

import type { InboxQuery } from './folders';
import {
  findList,
  getConversationSortKey,
  selectListConversations,
  type InboxList,
  type InboxState,
} from './inbox-state';
import { useInboxStore } from './inbox-store';

/** Move `list` to the front. A refresh keeps the older pages that events have kept up to date. */
function upsertList(state: InboxState, list: InboxList): InboxList[] {
  const cachedList = findList(state, list.query);
  const isCovered =
    cachedList &&
    isRangeCurrent(cachedList.range) &&
    isInRange(list.range.oldestSortKey ?? '', cachedList.range);
  return [isCovered ? cachedList : list, ...state.lists.filter((entry) => entry !== cachedList)];
}

/** Fetch the page that follows `previousRange`, or the first page. */
async function loadPage(query: InboxQuery, previousRange?: LoadedRange): Promise<void> {
  const generation = getSyncGeneration();
  const cachedBeforeRequest = useInboxStore.getState().conversationsById;
  const cursor = previousRange?.nextCursor;
  const { data: page } = await listConversations({ query: { ...query, cursor } });
  const userId = getSessionUser()?.id;
  if (!userId || generation !== getSyncGeneration()) return;

  const state = useInboxStore.getState();
  const list = { query, userId, range: getPageRange(page, getConversationSortKey) };
  const conversationsById = { ...state.conversationsById };
  // The page replaces the rows in its part of the list, except those that changed meanwhile.
  for (const conversation of selectListConversations(state, list)) {
    const isOnEarlierPage =
      previousRange && isInRange(getConversationSortKey(conversation), previousRange);
    const isUnchanged = conversation === cachedBeforeRequest[conversation.id];
    const isListed = page.items.some(({ id }) => id === conversation.id);
    if (!isOnEarlierPage && isUnchanged && !isListed) delete conversationsById[conversation.id];
  }
  const conversations = page.items.filter(({ id }) => !erasedConversationIds.has(id));
  useInboxStore.setState({
    conversationsById: mergeByVersion(conversationsById, conversations),
    lists: upsertList(state, list),
  });
}

export function refreshList(query: InboxQuery): Promise<void> {
  return loadPage(query);
}

export async function loadNextListPage(query: InboxQuery): Promise<void> {
  const getRange = () => findList(useInboxStore.getState(), query)?.range;
  if (!isRangeCurrent(getRange())) await refreshList(query);
  const range = getRange();
  if (range?.nextCursor && isRangeCurrent(range)) await loadPage(query, range);
}
