import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallButton } from '@/components/calls/call-button';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import type { ConversationResponse } from '@/lib/api/generated';
import { useBusinessNumber } from '@/lib/directory/directory-store';
import { formatContactName, formatNumberName } from '@/lib/directory/display-names';
import { formatLanguageName } from '@/lib/format/languages';

import { OverflowMenu } from './overflow-menu';

type ConversationHeaderProps = { conversation: ConversationResponse };

export function ConversationHeader({ conversation }: ConversationHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contact } = conversation;
  const number = useBusinessNumber(conversation.numberId);
  const details = [number && formatNumberName(number), formatLanguageName(contact.language)];

  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        color="onSurface"
        accessibilityLabel={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Touchable
        accessibilityHint={t('contacts.title')}
        onPress={() => navigation.navigate('Contact', { conversationId: conversation.id })}
        style={styles.contact}
      >
        <Avatar personId={contact.id} name={contact.name} size={36} />
        <View style={styles.titles}>
          <AppText role="heading" variant="titleLarge" numberOfLines={1}>
            {formatContactName(contact)}
          </AppText>
          <View style={styles.subtitle}>
            <Icon name="whatsapp" size={14} color="success" />
            <AppText
              variant="labelMedium"
              color="onSurfaceSubtle"
              numberOfLines={1}
              style={styles.details}
            >
              {details.filter(Boolean).join(' · ')}
            </AppText>
          </View>
        </View>
      </Touchable>
      <CallButton
        conversationId={conversation.id}
        numberId={conversation.numberId}
        contact={contact}
      />
      <OverflowMenu conversation={conversation} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xxsmall,
    minHeight: 52,
    paddingHorizontal: spacing.xsmall,
  },
  contact: {
    alignItems: 'center',
    borderRadius: radii.small,
    flex: 1,
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1, paddingHorizontal: spacing.small },
  subtitle: { alignItems: 'center', flexDirection: 'row', gap: spacing.xsmall },
  details: { flexShrink: 1 },
});
