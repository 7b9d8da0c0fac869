import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/icons';
import type { ColorToken } from '@/constants/theme';
import type { MessageStatus } from '@/lib/api/generated';

const STATUS_ICONS: Record<MessageStatus, IconName> = {
  queued: 'clock-outline',
  sent: 'check',
  delivered: 'check-all',
  read: 'check-all',
  failed: 'alert-circle',
};

type StatusIconProps = { status: MessageStatus; color: ColorToken };

export function StatusIcon({ status, color }: StatusIconProps) {
  const { t } = useTranslation();
  return (
    <Icon
      name={STATUS_ICONS[status]}
      size={15}
      color={color}
      accessibilityLabel={t(`conversation.statuses.${status}`)}
    />
  );
}
