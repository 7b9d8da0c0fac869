import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/tag';
import type { QuoteStatus } from '@/lib/api/generated';

type QuoteStatusTagProps = { status: QuoteStatus };

export function QuoteStatusTag({ status }: QuoteStatusTagProps) {
  const { t } = useTranslation();
  return (
    <Tag label={t(`quotes.statuses.${status}`)} tone={status === 'sent' ? 'success' : 'neutral'} />
  );
}
