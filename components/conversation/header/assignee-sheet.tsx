import { useTranslation } from 'react-i18next';

import { ColleagueAvatar } from '@/components/team/colleague-avatar';
import { OptionSheet, type Option } from '@/components/ui/option-sheet';
import { useSessionUser } from '@/hooks/use-session-user';
import { showErrorToast } from '@/lib/api/error-messages';
import type { ConversationResponse } from '@/lib/api/generated';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { updateAssignee } from '@/lib/inbox/conversation-actions';

type AssigneeSheetProps = {
  conversation: ConversationResponse;
  isVisible: boolean;
  onDismiss: () => void;
  onAssigned?: (previous: ConversationResponse, assigneeId: string | null) => void;
};

export function AssigneeSheet({ conversation, onAssigned, ...sheetProps }: AssigneeSheetProps) {
  const { t } = useTranslation();
  const sessionUser = useSessionUser();
  const users = useDirectoryStore((state) => state.users);
  const colleagues = users.filter((user) => user.isActive && user.id !== sessionUser.id);

  const options: Option<string | null>[] = [
    ...[sessionUser, ...colleagues].map((user) => ({
      value: user.id,
      title: user.id === sessionUser.id ? t('conversation.assignToMe') : user.name,
      leading: <ColleagueAvatar user={user} size={32} />,
    })),
    { value: null, title: t('conversation.unassigned'), icon: 'account-off-outline' },
  ];

  return (
    <OptionSheet
      {...sheetProps}
      title={t('conversation.assignTitle')}
      options={options}
      selectedValue={conversation.assigneeId}
      onSelect={(assigneeId) =>
        updateAssignee(conversation.id, assigneeId).then(
          () => onAssigned?.(conversation, assigneeId),
          showErrorToast,
        )
      }
    />
  );
}
