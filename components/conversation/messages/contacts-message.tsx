import { useTranslation } from 'react-i18next';

import { ContentTile } from '@/components/attachments/content-tile';
import { Avatar } from '@/components/ui/avatar';
import { SettingsRow } from '@/components/ui/settings-row';
import type { ContactCard, MessageResponse } from '@/lib/api/generated';
import { formatPhoneNumber } from '@/lib/format/phone-numbers';

import { Bubble } from './bubble';
import { BubbleFooter } from './bubble-footer';
import { BubbleInset } from './bubble-inset';
import { showPhoneNumberActions } from './text-actions';

type ContactsMessageProps = { message: MessageResponse };

export function ContactsMessage({ message }: ContactsMessageProps) {
  const { t } = useTranslation();

  function renderCard({ name, phoneNumbers }: ContactCard, cardIndex: number) {
    const title = name || t('thread.contactCard');
    const rowProps = { title, leading: <Avatar personId={title} name={name} /> };
    return (
      <ContentTile key={cardIndex}>
        {phoneNumbers.length === 0 && (
          <SettingsRow {...rowProps} subtitle={t('contacts.noPhoneNumber')} />
        )}
        {phoneNumbers.map((phoneNumber, index) => (
          <SettingsRow
            key={index}
            {...rowProps}
            subtitle={formatPhoneNumber(phoneNumber)}
            onPress={() => showPhoneNumberActions(phoneNumber)}
          />
        ))}
      </ContentTile>
    );
  }

  return (
    <Bubble message={message}>
      <BubbleInset>{message.contactCards?.map(renderCard)}</BubbleInset>
      <BubbleFooter message={message} />
    </Bubble>
  );
}
