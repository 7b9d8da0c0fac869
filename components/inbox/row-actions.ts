import { showErrorToast } from '@/lib/api/error-messages';
import type { ConversationResponse } from '@/lib/api/generated';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';
import { updateAssignee } from '@/lib/inbox/conversation-actions';

import type { RowAction } from './swipeable-row';

export function listRowActions(
  { status }: ConversationResponse,
  onAssign: () => void,
  onToggleStatus: () => void,
): RowAction[] {
  return [
    {
      name: 'assign',
      label: i18n.t('conversation.assign'),
      icon: 'account-plus-outline',
      fill: 'primary',
      onPress: onAssign,
    },
    status === 'closed'
      ? {
          name: 'reopen',
          label: i18n.t('conversation.reopen'),
          icon: 'restore',
          fill: 'positiveFill',
          onPress: onToggleStatus,
        }
      : {
          name: 'close',
          label: i18n.t('conversation.close'),
          icon: 'check',
          fill: 'positiveFill',
          onPress: onToggleStatus,
        },
  ];
}

/** Confirm an assignment in a toast, whose Undo restores the assignee of `previous`. */
export function offerAssignmentUndo(
  previous: ConversationResponse,
  assigneeId: string | null,
): void {
  const name = useDirectoryStore.getState().users.find(({ id }) => id === assigneeId)?.name;
  showToast(name ? i18n.t('conversation.assignedTo', { name }) : i18n.t('thread.unassigned'), {
    onUndo: () => updateAssignee(previous.id, previous.assigneeId).catch(showErrorToast),
  });
}
