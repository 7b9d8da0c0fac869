import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { ContactResponse } from '@/lib/api/generated';
import { searchContactsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { sortNewestFirst } from '@/lib/cache/loaded-range';
import { getConversationSortKey } from '@/lib/inbox/inbox-state';
import { useInboxStore } from '@/lib/inbox/inbox-store';

const MAX_RECENT_CONTACT_COUNT = 15;

function listRecentContacts(): ContactResponse[] {
  const conversations = sortNewestFirst(
    Object.values(useInboxStore.getState().conversationsById),
    getConversationSortKey,
  );
  const contactsById = new Map(conversations.map(({ contact }) => [contact.id, contact]));
  return [...contactsById.values()].slice(0, MAX_RECENT_CONTACT_COUNT);
}

type ContactSuggestions = {
  contacts?: ContactResponse[];
  error: Error | null;
  refetch: () => void;
};

/** Return the contacts that match `query`, or the recently active ones if it is empty. */
export function useContactSuggestions(query: string): ContactSuggestions {
  const [recentContacts] = useState(listRecentContacts);
  const debouncedQuery = useDebouncedValue(query);
  const { data, error, refetch } = useQuery({
    ...searchContactsOptions({ query: { query: debouncedQuery } }),
    enabled: debouncedQuery !== '',
    placeholderData: keepPreviousData,
  });
  return { contacts: query ? data?.items : recentContacts, error, refetch };
}
