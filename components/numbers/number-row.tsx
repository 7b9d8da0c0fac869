import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { SettingsRow } from '@/components/ui/settings-row';
import { Tag, type TagProps } from '@/components/ui/tag';
import type { NumberResponse, NumberStatus } from '@/lib/api/generated';
import { formatNumberName } from '@/lib/directory/display-names';
import { formatPhoneNumber } from '@/lib/format/phone-numbers';

const STATUS_STYLES: Record<NumberStatus, Omit<TagProps, 'label'>> = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  active: { tone: 'success', icon: 'check' },
  error: { tone: 'error', icon: 'alert-circle-outline' },
  unlinked: { tone: 'neutral', icon: 'link-off' },
};

type NumberStatusTagProps = { status: NumberStatus };

export function NumberStatusTag({ status }: NumberStatusTagProps) {
  const { t } = useTranslation();
  return <Tag label={t(`numbers.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}

type NumberRowProps = { number: NumberResponse; onPress?: () => void };

export function NumberRow({ number, onPress }: NumberRowProps) {
  return (
    <SettingsRow
      leading={<IconTile icon="whatsapp" tone={STATUS_STYLES[number.status].tone} size={44} />}
      title={formatNumberName(number)}
      subtitle={number.name ? formatPhoneNumber(number.e164) : undefined}
      trailing={<NumberStatusTag status={number.status} />}
      onPress={onPress}
    />
  );
}
