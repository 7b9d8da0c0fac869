import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SettingsRow } from '@/components/ui/settings-row';
import { spacing } from '@/constants/theme';
import { duplicateQuoteMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useBusinessNumber } from '@/lib/directory/directory-store';
import { formatContactName, formatNumberName } from '@/lib/directory/display-names';
import { formatDateTime } from '@/lib/format/dates';
import { formatMoney } from '@/lib/quotes/decimals';

import { SendControls, type SendControlsProps } from './send-controls';

export function PreviewFooter(props: SendControlsProps) {
  const { quote } = props.document;
  const { contact, numberId } = props.conversation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const number = useBusinessNumber(numberId);
  const duplication = useMutation({
    ...duplicateQuoteMutation(),
    onSuccess: ({ id: quoteId, conversationId }) =>
      navigation.dispatch(StackActions.replace('QuoteEditor', { conversationId, quoteId })),
  });
  const subtitle = quote.sentAt
    ? t('quotes.preview.sentAt', { time: formatDateTime(quote.sentAt) })
    : number && t('quotes.preview.from', { name: formatNumberName(number) });

  return (
    <ScreenFooter>
      <View style={styles.recipient}>
        <SettingsRow
          leading={
            <Avatar personId={contact.id} name={contact.name} size={40} channel="whatsapp" />
          }
          title={formatContactName(contact)}
          subtitle={subtitle}
          trailing={
            <View style={styles.total}>
              <AppText variant="titleLarge" isTabular>
                {formatMoney(quote.total, quote.currency)}
              </AppText>
              <AppText variant="labelMedium" color="onSurfaceSubtle">
                {t('quotes.preview.includingVat')}
              </AppText>
            </View>
          }
        />
      </View>
      {quote.status === 'sent' ? (
        <Button
          variant="tonal"
          icon="content-copy"
          label={t('quotes.duplicate')}
          isLoading={duplication.isPending}
          onPress={() => duplication.mutate({ path: { quote_id: quote.id } })}
        />
      ) : (
        <SendControls {...props} />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  recipient: { marginHorizontal: -spacing.medium, marginTop: -spacing.small },
  total: { alignItems: 'flex-end' },
});
