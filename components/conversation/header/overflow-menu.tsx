import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { showErrorToast } from '@/lib/api/error-messages';
import type { ConversationResponse } from '@/lib/api/generated';
import { formatContactName } from '@/lib/directory/display-names';
import { markAsUnread } from '@/lib/inbox/conversation-actions';

type OverflowMenuProps = { conversation: ConversationResponse };

export function OverflowMenu({ conversation }: OverflowMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const conversationId = conversation.id;

  const actions: SheetAction[] = [
    {
      title: t('contacts.title'),
      icon: 'account-outline',
      onPress: () => navigation.navigate('Contact', { conversationId }),
    },
    {
      title: t('agenda.book'),
      icon: 'calendar-plus',
      onPress: () => navigation.navigate('CallbackEditor', { conversationId }),
    },
    {
      title: t('thread.markUnread'),
      icon: 'message-badge-outline',
      onPress() {
        // A thread that is on screen would be marked as read again.
        navigation.goBack();
        markAsUnread(conversationId).catch(showErrorToast);
      },
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        accessibilityLabel={t('common.moreOptions')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        title={formatContactName(conversation.contact)}
        actions={actions}
        isVisible={isVisible}
        onDismiss={() => setIsVisible(false)}
      />
    </>
  );
}
