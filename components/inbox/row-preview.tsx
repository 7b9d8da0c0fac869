import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusIcon } from '@/components/conversation/messages/status-icon';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { spacing, type ColorToken } from '@/constants/theme';
import { useColleagueName } from '@/hooks/use-colleague-name';
import { useSessionUser } from '@/hooks/use-session-user';
import type { ConversationResponse, MessageStatus } from '@/lib/api/generated';
import { getReaderSummary } from '@/lib/calls/call-labels';
import { useOutboxStore } from '@/lib/outbox/outbox-store';
import { getPendingMessage } from '@/lib/outbox/pending-message';
import { getReaderText } from '@/lib/translation/message-texts';

import { getPreviewContent } from './preview-content';

const STATUS_COLORS: Record<MessageStatus, ColorToken> = {
  queued: 'warning',
  sent: 'onSurfaceSubtle',
  delivered: 'onSurfaceSubtle',
  read: 'accent',
  failed: 'error',
};

type RowPreviewProps = { conversation: ConversationResponse };

/** Shows the conversation's last outbox item, or else its last message. */
export function RowPreview({ conversation }: RowPreviewProps) {
  const { t } = useTranslation();
  const outboxItem = useOutboxStore((state) =>
    state.items.findLast((item) => item.conversationId === conversation.id),
  );
  const message = outboxItem ? getPendingMessage(outboxItem) : conversation.lastMessage;
  const authorName = useColleagueName(message?.authorId);

  const { language } = useSessionUser();
  const summary = message?.call && getReaderSummary(message.call, language);
  const content =
    message && getPreviewContent({ ...message, body: summary ?? getReaderText(message, language) });
  const isFromAssistant = message?.authorType === 'ai';
  const isTranslated = !isFromAssistant && Boolean(message?.translations?.[language]);
  const isStoredNote = message?.kind === 'note' && !outboxItem;
  const status =
    message?.direction === 'out' && !isStoredNote && !message.call ? message.status : undefined;
  const isUnread = conversation.unreadCount > 0;

  function renderText() {
    if (!content) return t('conversation.empty.title');
    if (status === 'failed') {
      return (
        <AppText variant="bodySmall" color="error">
          {t('inbox.notDelivered')}
        </AppText>
      );
    }
    if (status === 'queued') {
      return (
        <>
          <AppText
            variant="bodySmall"
            weight="semibold"
            color="warning"
          >{`${t('conversation.statuses.queued')}: `}</AppText>
          {content.text}
        </>
      );
    }
    return authorName ? `${authorName}: ${content.text}` : content.text;
  }

  return (
    <View style={styles.container}>
      {status && <StatusIcon status={status} color={STATUS_COLORS[status]} />}
      {isFromAssistant && <Icon name="creation" size={15} color="accent" />}
      {isTranslated && (
        <Icon
          name="translate"
          size={15}
          color="onSurfaceSubtle"
          accessibilityLabel={t('translation.translated')}
        />
      )}
      {content?.icon && (
        <Icon name={content.icon} size={15} color={content.iconColor ?? 'onSurfaceSubtle'} />
      )}
      <AppText
        variant="bodySmall"
        weight={isUnread ? 'medium' : 'regular'}
        color={isUnread ? 'onSurface' : 'onSurfaceSubtle'}
        numberOfLines={1}
        style={styles.text}
      >
        {renderText()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: spacing.xsmall },
  text: { flex: 1 },
});
