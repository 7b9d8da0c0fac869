import { usePagedQuery } from '@/hooks/use-paged-query';
import {
  listConversations,
  searchConversations,
  type ConversationResponse,
  type InboxFolder,
} from '@/lib/api/generated';

export type ConversationChoice = Pick<ConversationResponse, 'id' | 'contact' | 'numberId'>;

async function searchByContact(query: string) {
  const { data } = await searchConversations({ query: { query } });
  const items = data.items
    .filter((result) => result.message === null)
    .map((result) => ({ ...result, id: result.conversationId }));
  return { data: { items, nextCursor: null } };
}

/** The conversations whose contact matches `searchText`, or those of `folder` if it is empty. */
export function useConversationChoices(folder: InboxFolder, searchText: string) {
  return usePagedQuery<ConversationChoice>(['conversationChoices', folder, searchText], (cursor) =>
    searchText ? searchByContact(searchText) : listConversations({ query: { folder, cursor } }),
  );
}
