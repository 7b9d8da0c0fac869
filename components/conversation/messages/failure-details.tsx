import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import type { MessageResponse } from '@/lib/api/generated';
import { retryOutboxItem } from '@/lib/outbox/outbox-actions';
import { useOutboxItem } from '@/lib/outbox/outbox-store';
import { retryDelivery } from '@/lib/threads/thread-actions';

import { RefusedItemActions } from './refused-item-actions';

type FailureDetailsProps = { message: MessageResponse };

/** Explains why the server refused an outbox item, or why WhatsApp did not deliver a message. */
export function FailureDetails({ message }: FailureDetailsProps) {
  const { t } = useTranslation();
  const outboxItem = useOutboxItem(message.id);
  const retry = useMutation({
    mutationFn: () => (outboxItem ? retryOutboxItem(message.id) : retryDelivery(message.id)),
  });
  const reason = outboxItem?.errorCode
    ? t([`errors.${outboxItem.errorCode}`, 'errors.unexpected_error'])
    : t([
        `conversation.failures.${message.errorCode ?? 'provider_rejected'}`,
        'inbox.notDelivered',
      ]);

  return (
    <View>
      <AppText variant="labelMedium" weight="medium" color="error">
        {reason}
      </AppText>
      <View style={styles.actions}>
        {outboxItem && <RefusedItemActions item={outboxItem} />}
        <Button
          variant="text"
          color="error"
          icon="refresh"
          label={t('common.retry')}
          isLoading={retry.isPending}
          onPress={retry.mutate}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -spacing.small,
    marginHorizontal: -spacing.medium,
  },
});
