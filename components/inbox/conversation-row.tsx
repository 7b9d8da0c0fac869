import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';
import { useSessionUser } from '@/hooks/use-session-user';
import type { ConversationResponse } from '@/lib/api/generated';
import { formatContactName } from '@/lib/directory/display-names';
import { formatListTimestamp } from '@/lib/format/dates';
import { useCachedConversation } from '@/lib/inbox/inbox-store';

import { listRowActions } from './row-actions';
import { RowAssignee } from './row-assignee';
import { RowLabels } from './row-labels';
import { RowPreview } from './row-preview';
import { SwipeableRow } from './swipeable-row';
import { useStatusToggle } from './use-status-toggle';

const AVATAR_SIZE = 44;
export const ROW_DIVIDER_INSET = AVATAR_SIZE + 2 * spacing.medium;

type ConversationRowProps = {
  conversationId: string;
  /** The start of the current day, so that the timestamp re-renders after midnight. */
  today: number;
  /** True if closing or reopening removes the conversation from this list. */
  isListedByStatus: boolean;
  onAssign: (conversation: ConversationResponse) => void;
};

/** Subscribes to its own conversation, so that an event re-renders no other row. */
export const ConversationRow = memo(function ConversationRow({
  conversationId,
  today,
  isListedByStatus,
  onAssign,
}: ConversationRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conversation = useCachedConversation(conversationId);
  const sessionUserId = useSessionUser().id;
  const { pendingConversationId, toggleStatus } = useStatusToggle();
  if (!conversation) return null;

  const { contact, unreadCount, labelIds, assigneeId } = conversation;
  const isUnread = unreadCount > 0;
  const channel = conversation.lastMessage?.call ? 'call' : 'whatsapp';
  const hasLabels = labelIds.length > 0;
  const actions = listRowActions(
    conversation,
    () => onAssign(conversation),
    () => toggleStatus(conversation),
  );

  return (
    <SwipeableRow
      itemId={conversationId}
      actions={actions}
      isCollapsed={isListedByStatus && pendingConversationId === conversationId}
      onPress={() => navigation.navigate('Conversation', { conversationId })}
      style={styles.row}
    >
      <Avatar personId={contact.id} name={contact.name} size={AVATAR_SIZE} channel={channel} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText
            variant="titleMedium"
            weight={isUnread ? 'bold' : 'semibold'}
            numberOfLines={1}
            style={styles.name}
          >
            {formatContactName(contact)}
          </AppText>
          <AppText
            variant="labelMedium"
            weight={isUnread ? 'semibold' : 'regular'}
            color={isUnread ? 'accent' : 'onSurfaceSubtle'}
          >
            {formatListTimestamp(conversation.lastActivityAt, today)}
          </AppText>
        </View>
        <View style={styles.line}>
          <RowPreview conversation={conversation} />
          {!hasLabels && <RowAssignee assigneeId={assigneeId} />}
          {conversation.unreadMentionUserIds.includes(sessionUserId) && (
            <Icon name="at" size={18} color="accent" accessibilityLabel={t('thread.mentioned')} />
          )}
          {isUnread && (
            <View role="img" aria-label={t('inbox.unread', { count: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
        {hasLabels && (
          <View style={styles.line}>
            <RowLabels labelIds={labelIds} />
            <RowAssignee assigneeId={assigneeId} />
          </View>
        )}
      </View>
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.regular,
  },
  lines: { flex: 1, gap: spacing.xxsmall, justifyContent: 'center' },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.small, minHeight: 20 },
  name: { flex: 1 },
});
