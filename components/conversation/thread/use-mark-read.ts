import { useEffect } from 'react';

import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useSessionUser } from '@/hooks/use-session-user';
import type { ConversationResponse } from '@/lib/api/generated';
import { getServices } from '@/lib/device/services';
import { clearUnreadCount } from '@/lib/inbox/conversation-actions';
import { useConnectionStore } from '@/lib/realtime/connection-store';

/** Mark `conversation` as read while its loaded thread is on screen. */
export function useMarkRead(conversation: ConversationResponse, isThreadLoaded: boolean): void {
  const { id, unreadCount, unreadMentionUserIds, lastActivityAt } = conversation;
  const isVisible = useIsScreenVisible();
  const connectionStatus = useConnectionStore((state) => state.status);
  const isMentioned = unreadMentionUserIds.includes(useSessionUser().id);
  const shouldMarkRead = isThreadLoaded && isVisible && (unreadCount > 0 || isMentioned);

  useEffect(() => {
    // After a failure the conversation stays unread until the next message or reconnect.
    if (shouldMarkRead) clearUnreadCount(id).catch(() => undefined);
  }, [id, shouldMarkRead, lastActivityAt, connectionStatus]);

  useEffect(() => {
    if (isVisible) void getServices().pushGateway.dismissNotifications(id);
  }, [id, isVisible]);
}
