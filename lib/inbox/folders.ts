import type { ConversationResponse, InboxFolder } from '@/lib/api/generated';

export type InboxFilter = { numberId?: string; labelId?: string };
export type InboxQuery = InboxFilter & { folder: InboxFolder };

export const INBOX_FOLDERS: InboxFolder[] = [
  'new',
  'assignedToMe',
  'assigned',
  'following',
  'mentions',
  'closed',
];

function isInFolder(
  conversation: ConversationResponse,
  folder: InboxFolder,
  userId: string,
): boolean {
  const isClosed = conversation.status === 'closed';
  switch (folder) {
    case 'new':
      return !isClosed && conversation.assigneeId === null;
    case 'assignedToMe':
      return !isClosed && conversation.assigneeId === userId;
    case 'assigned':
      return !isClosed && conversation.assigneeId !== null;
    case 'following':
      return conversation.followerIds.includes(userId);
    case 'mentions':
      return conversation.unreadMentionUserIds.includes(userId);
    case 'closed':
      return isClosed;
  }
}

/** Whether GET /conversations lists `conversation` when `userId` sends this query. */
export function matchesInboxQuery(
  conversation: ConversationResponse,
  { folder, numberId, labelId }: InboxQuery,
  userId: string,
): boolean {
  return (
    isInFolder(conversation, folder, userId) &&
    (!numberId || conversation.numberId === numberId) &&
    (!labelId || conversation.labelIds.includes(labelId))
  );
}

export function getFilterKey({ numberId = '', labelId = '' }: InboxFilter): string {
  return `${numberId}/${labelId}`;
}

export function getListKey(query: InboxQuery): string {
  return `${query.folder}/${getFilterKey(query)}`;
}
