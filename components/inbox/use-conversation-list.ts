import { useShallow } from 'zustand/react/shallow';

import { useStoreLoader, type StoreLoader } from '@/hooks/use-store-loader';
import type { InboxQuery } from '@/lib/inbox/folders';
import { findList, selectConversationIds } from '@/lib/inbox/inbox-state';
import { useInboxStore } from '@/lib/inbox/inbox-store';
import { loadNextListPage, refreshList } from '@/lib/inbox/list-loading';

type ConversationListState = {
  /** Undefined until the cache or the server provides the list. */
  conversationIds?: string[];
  loader: StoreLoader;
  /** Undefined once the whole list is loaded. */
  nextPageLoader?: StoreLoader;
};

export function useConversationList(query: InboxQuery): ConversationListState {
  const conversationIds = useInboxStore(useShallow((state) => selectConversationIds(state, query)));
  const hasNextPage = useInboxStore((state) =>
    Boolean(findList(state, query)?.range.oldestSortKey),
  );
  const loader = useStoreLoader(['inbox', query], () => refreshList(query));
  const nextPageLoader = useStoreLoader(['inbox-next-page', query], () => loadNextListPage(query), {
    isManual: true,
  });

  return { conversationIds, loader, nextPageLoader: hasNextPage ? nextPageLoader : undefined };
}
