import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Tag } from '@/components/ui/tag';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import type { SearchResult } from '@/lib/api/generated';
import { useBusinessNumber } from '@/lib/directory/directory-store';
import { formatContactName, formatNumberName } from '@/lib/directory/display-names';
import { formatListTimestamp } from '@/lib/format/dates';
import { formatPhoneNumber } from '@/lib/format/phone-numbers';

type SearchResultRowProps = { result: SearchResult };

export function SearchResultRow({ result }: SearchResultRowProps) {
  const { conversationId, contact, message } = result;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const number = useBusinessNumber(result.numberId);
  const contactDetails = [
    contact.name && contact.phoneE164 && formatPhoneNumber(contact.phoneE164),
    number && formatNumberName(number),
  ];

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Conversation', { conversationId, messageId: message?.id })
      }
      style={styles.row}
    >
      <Avatar personId={contact.id} name={contact.name} />
      <View style={styles.lines}>
        <View style={styles.heading}>
          <AppText variant="titleMedium" numberOfLines={1} style={styles.name}>
            {formatContactName(contact)}
          </AppText>
          {message?.kind === 'note' && <Tag label={t('thread.modes.note')} tone="note" />}
          <AppText variant="labelMedium" color="onSurfaceSubtle">
            {formatListTimestamp(result.timestamp)}
          </AppText>
        </View>
        {message ? (
          <AppText variant="bodySmall" color="onSurfaceSubtle" numberOfLines={2}>
            {message.excerpt.before}
            <AppText variant="bodySmall" weight="semibold" color="accent">
              {message.excerpt.match}
            </AppText>
            {message.excerpt.after}
          </AppText>
        ) : (
          <AppText variant="bodySmall" color="onSurfaceSubtle" numberOfLines={1}>
            {contactDetails.filter(Boolean).join(' · ')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium, padding: spacing.medium },
  lines: { flex: 1, gap: spacing.xxsmall },
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
  name: { flex: 1 },
});
