import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorBanner } from '@/components/ui/error-banner';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import type { AudienceResponse } from '@/lib/api/generated';

import { CountRow } from './count-row';

type AudienceCountsProps = { query: UseQueryResult<AudienceResponse> };

export function AudienceCounts({ query }: AudienceCountsProps) {
  const { t } = useTranslation();
  if (query.error)
    return (
      <ErrorBanner
        title={t('broadcasts.form.countFailed')}
        error={query.error}
        onRetry={query.refetch}
      />
    );
  if (!query.data) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="100%" height={46} />
      </Skeleton>
    );
  }

  const { receivingCount, skippedCount, optedOutCount } = query.data;
  const skippedLabel =
    optedOutCount === skippedCount
      ? t('broadcasts.form.optedOut')
      : t('broadcasts.form.skipped', { optedOutCount });
  return (
    <CountRow
      counts={[
        { count: receivingCount, label: t('broadcasts.form.receiving'), tone: 'success' },
        { count: skippedCount, label: skippedLabel, tone: 'warning' },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.medium },
});
