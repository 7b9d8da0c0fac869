import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CardList } from '@/components/ui/card-list';
import { Chip } from '@/components/ui/chip';
import { ErrorBanner } from '@/components/ui/error-banner';
import { ListSkeleton } from '@/components/ui/list-skeleton';
import { spacing } from '@/constants/theme';
import type { BroadcastResponse, RecipientStatus } from '@/lib/api/generated';

import { useRecipients } from './broadcast-queries';
import { BroadcastSummary } from './broadcast-summary';
import { RecipientRow } from './recipient-row';

const FINAL_STATUSES = ['sent', 'skipped', 'failed', 'cancelled'] as const;

type RecipientListProps = { broadcast: BroadcastResponse; onRefresh: () => Promise<unknown> };

export function RecipientList({ broadcast, onRefresh }: RecipientListProps) {
  const { t } = useTranslation();
  const [selectedStatus, setSelectedStatus] = useState<RecipientStatus>();
  const query = useRecipients(broadcast.id, selectedStatus);
  const statuses = FINAL_STATUSES.filter((status) => broadcast[`${status}Count`] > 0);

  function renderEmptyView() {
    if (query.isPending) return <ListSkeleton rowCount={3} />;
    if (query.error)
      return (
        <ErrorBanner
          title={t('broadcasts.details.recipientsFailed')}
          error={query.error}
          onRetry={query.refetch}
        />
      );
    return (
      <AppText color="onSurfaceSubtle" isCentered>
        {t(
          broadcast.status === 'scheduled'
            ? 'broadcasts.details.notStarted'
            : 'broadcasts.details.noRecipients',
        )}
      </AppText>
    );
  }

  return (
    <CardList
      items={query.data ?? []}
      getKey={(recipient) => recipient.conversationId}
      renderItem={(recipient) => <RecipientRow recipient={recipient} />}
      pages={query}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
      emptyView={renderEmptyView()}
      header={
        <>
          <BroadcastSummary broadcast={broadcast} />
          {statuses.length > 0 && (
            <View role="tablist" style={styles.filters}>
              {[undefined, ...statuses].map((status) => (
                <Chip
                  key={status ?? 'all'}
                  role="tab"
                  label={t(status ? `broadcasts.results.${status}` : 'broadcasts.details.all')}
                  isSelected={status === selectedStatus}
                  onPress={() => setSelectedStatus(status)}
                />
              ))}
            </View>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  filters: {
    columnGap: spacing.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -spacing.xsmall,
  },
});
