import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import type { BroadcastResponse } from '@/lib/api/generated';
import { useLabel } from '@/lib/directory/directory-store';
import { formatDateTime } from '@/lib/format/dates';
import { formatIdentifier } from '@/lib/templates/template-labels';

import { BroadcastStatusTag } from './broadcast-status-tag';

type BroadcastRowProps = { broadcast: BroadcastResponse; onPress?: () => void };

export function BroadcastRow({ broadcast, onPress }: BroadcastRowProps) {
  const { t } = useTranslation();
  const { labelId, startedAt, scheduledAt, createdAt, sentCount, recipientCount } = broadcast;
  const labelName = useLabel(labelId ?? undefined)?.name ?? t('broadcasts.deletedLabel');
  const audience = labelId ? labelName : t('broadcasts.chosenConversations');
  const lines = [`${audience} · ${formatDateTime(startedAt ?? scheduledAt ?? createdAt)}`];
  if (startedAt) lines.push(t('broadcasts.progress', { sentCount, recipientCount }));

  return (
    <SettingsRow
      icon="bullhorn-outline"
      title={formatIdentifier(broadcast.templateName)}
      subtitle={lines.join('\n')}
      trailing={<BroadcastStatusTag status={broadcast.status} />}
      onPress={onPress}
    />
  );
}
