import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { formatContactName } from '@/lib/directory/display-names';
import { useInboxStore } from '@/lib/inbox/inbox-store';

export function NewCallbackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const conversations = Object.values(useInboxStore((state) => state.conversationsById));
  if (conversations.length === 0) return null;

  const options = conversations
    .sort((first, second) => Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt))
    .map(({ id, contact }) => ({
      value: id,
      title: formatContactName(contact),
      leading: <Avatar personId={contact.id} name={contact.name} size={32} />,
    }));

  return (
    <>
      <IconButton
        icon="plus"
        color="accent"
        accessibilityLabel={t('agenda.book')}
        onPress={() => setIsVisible(true)}
      />
      <OptionSheet
        title={t('agenda.book')}
        subtitle={t('agenda.chooseCustomer')}
        options={options}
        onSelect={(conversationId) => navigation.navigate('CallbackEditor', { conversationId })}
        isVisible={isVisible}
        onDismiss={() => setIsVisible(false)}
      />
    </>
  );
}
