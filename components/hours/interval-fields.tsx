import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DateTimeField } from '@/components/ui/date-time-field';
import { sizes, spacing } from '@/constants/theme';
import type { OpeningIntervalRequest } from '@/lib/api/generated';
import { formatTime } from '@/lib/format/dates';
import { formatWeekday, parseClockTime } from '@/lib/hours/clock-times';

type IntervalFieldsProps = {
  interval: OpeningIntervalRequest;
  onChange: (interval: OpeningIntervalRequest) => void;
  action: ReactNode;
};

export function IntervalFields({ interval, onChange, action }: IntervalFieldsProps) {
  const { t } = useTranslation();

  function renderTimeField(name: 'opens' | 'closes') {
    return (
      <DateTimeField
        mode="time"
        label={t(`hours.${name}`, { day: formatWeekday(interval.weekday) })}
        isLabelHidden
        hasIcon={false}
        value={parseClockTime(interval[name])}
        onChange={(time) => onChange({ ...interval, [name]: formatTime(time) })}
        style={styles.field}
      />
    );
  }

  return (
    <View>
      <View style={styles.fields}>
        {renderTimeField('opens')}
        <AppText color="onSurfaceSubtle">–</AppText>
        {renderTimeField('closes')}
        {action}
      </View>
      {interval.closes <= interval.opens && (
        <AppText variant="labelMedium" color="onSurfaceSubtle" style={styles.hint}>
          {t('hours.endsNextDay')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'center', flexDirection: 'row', gap: spacing.xxsmall },
  field: { minWidth: 68 },
  hint: { marginRight: sizes.touchTarget, marginTop: spacing.xxsmall, textAlign: 'center' },
});
