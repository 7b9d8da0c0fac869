import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorBanner } from '@/components/ui/error-banner';
import { IconTile } from '@/components/ui/icon-tile';
import { ListSkeleton } from '@/components/ui/list-skeleton';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { formatContactName } from '@/lib/directory/display-names';
import { formatPhoneNumber, parsePhoneNumber } from '@/lib/format/phone-numbers';

import { useContactSuggestions } from './use-contact-suggestions';

type RecipientListProps = {
  query: string;
  /** Applies to a number that is typed without a country code. */
  country: string;
  isDisabled: boolean;
  onSelect: (recipient: { contactId: string } | { phoneNumber: string }) => void;
};

export function RecipientList({ query, country, isDisabled, onSelect }: RecipientListProps) {
  const { t } = useTranslation();
  const { contacts, error, refetch } = useContactSuggestions(query);
  const phoneNumber = parsePhoneNumber(query, country);
  const isNewNumber =
    phoneNumber !== undefined && !contacts?.some(({ phoneE164 }) => phoneE164 === phoneNumber);

  if (contacts?.length === 0 && !isNewNumber) {
    return (
      <EmptyView
        icon="account-search-outline"
        title={query ? t('common.noMatches', { query }) : t('contacts.newConversation.prompt')}
        message={t('contacts.newConversation.hint')}
      />
    );
  }
  return (
    <>
      {isNewNumber && (
        <RowGroup>
          <SettingsRow
            leading={<IconTile icon="message-plus-outline" size={40} />}
            title={formatPhoneNumber(phoneNumber)}
            subtitle={t('contacts.newConversation.useNumber')}
            isDisabled={isDisabled}
            onPress={() => onSelect({ phoneNumber })}
          />
        </RowGroup>
      )}
      <ErrorBanner
        title={t('contacts.newConversation.loadFailed')}
        error={error}
        onRetry={refetch}
      />
      {!contacts && !error && <ListSkeleton leading="avatar" rowCount={3} />}
      {contacts?.length ? (
        <Section title={t(`contacts.newConversation.${query ? 'results' : 'recent'}`)}>
          <RowGroup dividerInset={64}>
            {contacts.map((contact) => (
              <SettingsRow
                key={contact.id}
                leading={<Avatar personId={contact.id} name={contact.name} />}
                title={formatContactName(contact)}
                subtitle={
                  contact.name && contact.phoneE164
                    ? formatPhoneNumber(contact.phoneE164)
                    : undefined
                }
                isDisabled={isDisabled}
                onPress={() => onSelect({ contactId: contact.id })}
              />
            ))}
          </RowGroup>
        </Section>
      ) : null}
    </>
  );
}
