import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesToHours } from 'date-fns/minutesToHours';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/tag';
import { spacing } from '@/constants/theme';
import { isOverdue } from '@/lib/agenda/agenda-sections';
import type { CallbackResponse } from '@/lib/api/generated';

const DUE_SOON_MINUTES = 60;
const HOURS_PER_DAY = 24;

type CallbackTagsProps = { callback: CallbackResponse; now: number };

export function CallbackTags({ callback, now }: CallbackTagsProps) {
  const { t } = useTranslation();
  const minuteCount = Math.max(1, Math.abs(differenceInMinutes(callback.dueAt, now)));
  const isLate = isOverdue(callback, now);
  const isDueSoon = !isLate && minuteCount <= DUE_SOON_MINUTES;
  const isBookedByAi = callback.createdBy === 'ai';
  if (!isLate && !isDueSoon && !isBookedByAi) return null;

  function formatDelay() {
    const hourCount = minutesToHours(minuteCount);
    const dayCount = Math.floor(hourCount / HOURS_PER_DAY);
    if (dayCount > 1) return t('agenda.overdueDays', { count: dayCount });
    if (hourCount > 0) return t('agenda.overdueHours', { count: hourCount });
    return t('agenda.overdueMinutes', { count: minuteCount });
  }

  return (
    <View style={styles.tags}>
      {isLate && <Tag tone="error" icon="clock-alert-outline" label={formatDelay()} />}
      {isDueSoon && (
        <Tag
          tone="warning"
          icon="clock-outline"
          label={t('agenda.dueSoon', { count: minuteCount })}
        />
      )}
      {isBookedByAi && <Tag tone="primary" icon="creation" label={t('agenda.bookedByAi')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xsmall,
    paddingTop: spacing.xxsmall,
  },
});
