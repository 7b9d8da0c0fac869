import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoNumberView } from '@/components/numbers/no-number-view';
import { FormScreen } from '@/components/ui/form-screen';
import { SearchField } from '@/components/ui/search-field';
import { MAX_SEARCH_QUERY_LENGTH } from '@/constants/search';
import type { ConversationResponse } from '@/lib/api/generated';
import { startConversationMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { storeConversation } from '@/lib/inbox/inbox-store';
import { useInboxQuery } from '@/lib/inbox/selection-store';
import { isLinkedNumber } from '@/lib/templates/template-selection';

import { RecipientList } from './recipient-list';
import { SenderField } from './sender-field';

type NewConversationScreenProps = StaticScreenProps<{ query?: string } | undefined>;

export function NewConversationScreen({ route }: NewConversationScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState(route.params?.query ?? '');
  const [numberId, setNumberId] = useState(useInboxQuery().numberId);
  const numbers = useDirectoryStore((state) => state.numbers).filter(isLinkedNumber);
  const number = numbers.find(({ id }) => id === numberId) ?? numbers[0];
  const { mutate: startConversation, isPending } = useMutation(startConversationMutation());

  function openConversation(conversation: ConversationResponse) {
    storeConversation(conversation);
    navigation.dispatch(StackActions.replace('Conversation', { conversationId: conversation.id }));
  }

  return (
    <FormScreen title={t('contacts.newConversation.title')}>
      {number ? (
        <>
          {numbers.length > 1 && (
            <SenderField numbers={numbers} selectedNumber={number} onSelect={setNumberId} />
          )}
          <SearchField
            placeholder={t('contacts.newConversation.placeholder')}
            autoFocus={!route.params?.query}
            maxLength={MAX_SEARCH_QUERY_LENGTH}
            value={query}
            onChangeText={setQuery}
          />
          <RecipientList
            query={query.trim()}
            country={number.country}
            isDisabled={isPending}
            onSelect={(recipient) =>
              startConversation(
                { body: { numberId: number.id, ...recipient } },
                { onSuccess: openConversation },
              )
            }
          />
        </>
      ) : (
        <NoNumberView />
      )}
    </FormScreen>
  );
}
