import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';
import { useColleagueName } from '@/hooks/use-colleague-name';
import type { MessageResponse } from '@/lib/api/generated';
import { formatDateTime, formatTime } from '@/lib/format/dates';

import { getBubblePalette } from './bubble-palette';
import { StatusIcon } from './status-icon';

/** The thread is in arrival order, so a message that was sent on an earlier day shows its date. */
function formatMessageTime({ createdAt, providerSentAt }: MessageResponse): string {
  const sentAt = providerSentAt ?? createdAt;
  return isSameDay(sentAt, createdAt) ? formatTime(sentAt) : formatDateTime(sentAt);
}

type BubbleFooterProps = {
  message: MessageResponse;
  /** Rendered after the author's name. */
  children?: ReactNode;
};

export function BubbleFooter({ message, children }: BubbleFooterProps) {
  const { t } = useTranslation();
  const authorName = useColleagueName(message.authorId);
  const color = getBubblePalette(message).subtleText;
  const textProps = { variant: 'labelSmall', weight: 'regular', color } as const;
  const isOutgoing = message.direction === 'out';

  return (
    <View style={styles.footer}>
      <View style={styles.details}>
        {authorName && <AppText {...textProps}>{authorName}</AppText>}
        {children}
      </View>
      <AppText {...textProps}>{formatMessageTime(message)}</AppText>
      {isOutgoing && <StatusIcon status={message.status} color={color} />}
      {isOutgoing && message.status === 'read' && (
        <AppText {...textProps} weight="semibold" aria-hidden>
          {t('conversation.statuses.read')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', flexDirection: 'row', gap: spacing.xsmall },
  details: {
    alignItems: 'center',
    columnGap: spacing.xsmall,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexWrap: 'wrap',
    paddingRight: spacing.small,
  },
});
