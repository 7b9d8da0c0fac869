import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';
import { useColleagueName } from '@/hooks/use-colleague-name';
import { hasErrorCode } from '@/lib/api/api-error';
import { showErrorToast } from '@/lib/api/error-messages';
import type { ScheduledMessageResponse } from '@/lib/api/generated';
import {
  cancelScheduledMessageMutation,
  listScheduledMessagesQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { confirmAction } from '@/lib/feedback/dialogs';
import { showToast } from '@/lib/feedback/toasts';
import { formatDateTime } from '@/lib/format/dates';

type ScheduledMessageCardProps = { message: ScheduledMessageResponse };

export function ScheduledMessageCard({ message }: ScheduledMessageCardProps) {
  const { t } = useTranslation();
  const authorName = useColleagueName(message.authorId);
  const cancellation = useMutation({
    ...cancelScheduledMessageMutation(),
    meta: {
      isErrorHandled: true,
      invalidates: [
        listScheduledMessagesQueryKey({ path: { conversation_id: message.conversationId } }),
      ],
    },
    onSuccess: () => showToast(t('templates.schedule.cancelled')),
    onError: (error) =>
      hasErrorCode(error, 'not_found')
        ? showToast(t('templates.schedule.alreadyGone'), { type: 'error' })
        : showErrorToast(error),
  });

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      icon: 'clock-remove-outline',
      title: t('templates.schedule.cancelTitle'),
      confirmLabel: t('templates.schedule.cancel'),
      cancelLabel: t('templates.schedule.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate({ path: { scheduled_message_id: message.id } });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name="send-clock-outline" size={16} color="accent" />
        <AppText variant="labelMedium" weight="semibold" color="accent" style={styles.time}>
          {t('templates.schedule.scheduledFor', { time: formatDateTime(message.scheduledAt) })}
        </AppText>
        <IconButton
          icon="close"
          iconSize={20}
          accessibilityLabel={t('templates.schedule.cancel')}
          isLoading={cancellation.isPending}
          onPress={confirmCancellation}
        />
      </View>
      <AppText color="onSurfaceVariant">{message.body}</AppText>
      <AppText variant="labelSmall" weight="regular" color="onSurfaceSubtle">
        {[authorName, message.attachment?.filename].filter(Boolean).join(' · ')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'flex-end',
    borderStyle: 'dashed',
    gap: spacing.xxsmall,
    marginBottom: spacing.regular,
    marginHorizontal: spacing.medium,
    paddingTop: 0,
    width: 300,
  },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.compact,
    marginBottom: -spacing.small,
    marginRight: -spacing.medium,
  },
  time: { flex: 1 },
});
