import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallButton } from '@/components/calls/call-button';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import type { CallbackResponse } from '@/lib/api/generated';

type CallbackActionsProps = { callback: CallbackResponse };

export function CallbackActions({ callback }: CallbackActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversationId } = callback;
  const buttonProps = { variant: 'outlined', isCompact: true, style: styles.button } as const;

  return (
    <View style={styles.actions}>
      {callback.status === 'booked' && (
        <CallButton
          {...callback.conversation}
          conversationId={conversationId}
          label={t('calls.callNow')}
          style={styles.button}
        />
      )}
      <Button
        {...buttonProps}
        label={t('agenda.openConversation')}
        onPress={() => navigation.navigate('Conversation', { conversationId })}
      />
      {callback.status === 'booked' && (
        <Button
          {...buttonProps}
          label={t('common.edit')}
          onPress={() => navigation.navigate('CallbackEditor', { conversationId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    padding: spacing.medium,
    paddingTop: 0,
  },
  button: { flexGrow: 1 },
});
