import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/tag';
import type { Tone } from '@/constants/theme';
import type { BroadcastStatus } from '@/lib/api/generated';

const STATUS_TONES: Record<BroadcastStatus, Tone> = {
  scheduled: 'warning',
  sending: 'primary',
  done: 'success',
  failed: 'error',
  cancelled: 'neutral',
};

type BroadcastStatusTagProps = { status: BroadcastStatus };

export function BroadcastStatusTag({ status }: BroadcastStatusTagProps) {
  const { t } = useTranslation();
  return <Tag label={t(`broadcasts.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
