import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/tag';
import type { Tone } from '@/constants/theme';
import type { TemplateStatus } from '@/lib/api/generated';

const STATUS_TONES: Record<TemplateStatus, Tone> = {
  approved: 'success',
  pending: 'warning',
  paused: 'warning',
  rejected: 'error',
  disabled: 'neutral',
};

type TemplateStatusTagProps = { status: TemplateStatus };

export function TemplateStatusTag({ status }: TemplateStatusTagProps) {
  const { t } = useTranslation();
  return <Tag label={t(`templates.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
