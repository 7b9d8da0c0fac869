import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import type { Activity, MessageResponse } from '@/lib/api/generated';
import { useColleague } from '@/lib/directory/directory-store';
import { formatTime } from '@/lib/format/dates';
import { getFirstName } from '@/lib/format/names';

function getTextKey({ type, actorId, assigneeId }: Activity) {
  return type === 'assigned' && actorId === assigneeId ? 'selfAssigned' : type;
}

type ActivityLineProps = { message: MessageResponse };

export function ActivityLine({ message: { activity, createdAt } }: ActivityLineProps) {
  const { t } = useTranslation();
  const actor = useColleague(activity?.actorId);
  const assignee = useColleague(activity?.assigneeId);
  if (!activity) return null;

  const formatName = (name?: string) =>
    name ? getFirstName(name) : t('thread.activity.unknownUser');
  const description = t(`thread.activity.${getTextKey(activity)}`, {
    actor: activity.actorId ? formatName(actor?.name) : t('common.appName'),
    assignee: formatName(assignee?.name),
  });

  return (
    <AppText variant="labelMedium" color="onSurfaceSubtle" isCentered>
      {`${description} · ${formatTime(createdAt)}`}
    </AppText>
  );
}
