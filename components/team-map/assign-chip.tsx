import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Tag } from '@/components/ui/tag';
import { showErrorToast } from '@/lib/api/error-messages';
import type { ConversationResponse, UserResponse } from '@/lib/api/generated';
import { showToast } from '@/lib/feedback/toasts';
import { updateAssignee } from '@/lib/inbox/conversation-actions';

type AssignChipProps = { conversation: ConversationResponse; user: UserResponse };

export function AssignChip({ conversation: { id, assigneeId }, user }: AssignChipProps) {
  const { t } = useTranslation();
  const assignment = useMutation({
    async mutationFn() {
      await updateAssignee(id, user.id);
      showToast(t('teamMap.assignedTo', { name: user.name }), {
        onUndo: () => void updateAssignee(id, assigneeId).catch(showErrorToast),
      });
    },
  });

  if (assigneeId === user.id) return <Tag label={t('teamMap.assigned')} tone="success" />;
  return (
    <Chip
      label={t('teamMap.assign')}
      variant={assignment.isPending ? 'filled' : 'tonal'}
      accessibilityLabel={t('teamMap.assignTo', { name: user.name })}
      onPress={() => assignment.mutate()}
    />
  );
}
