import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { SwitchIndicator } from '@/components/ui/switch-indicator';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import type { OpeningIntervalRequest } from '@/lib/api/generated';
import { formatWeekday, replaceDayIntervals, suggestInterval } from '@/lib/hours/clock-times';

import { IntervalFields } from './interval-fields';

const MAX_INTERVALS_PER_DAY = 6;
const MIN_WIDTH_FOR_FULL_NAME = 385;

type DayRowProps = {
  weekday: number;
  /** The intervals of the whole week. */
  intervals: OpeningIntervalRequest[];
  onChange: (intervals: OpeningIntervalRequest[]) => void;
};

export function DayRow({ weekday, intervals, onChange }: DayRowProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const day = formatWeekday(weekday);
  const dayIntervals = intervals.filter((interval) => interval.weekday === weekday);
  const isOpen = dayIntervals.length > 0;

  function setDayIntervals(nextIntervals: OpeningIntervalRequest[]) {
    onChange(replaceDayIntervals(intervals, weekday, nextIntervals));
  }

  function addInterval() {
    setDayIntervals([...dayIntervals, suggestInterval(intervals, weekday)]);
  }

  function renderAction(index: number) {
    return index === 0 ? (
      <IconButton
        icon="plus"
        color="accent"
        accessibilityLabel={t('hours.addInterval', { day })}
        isDisabled={dayIntervals.length >= MAX_INTERVALS_PER_DAY}
        onPress={addInterval}
      />
    ) : (
      <IconButton
        icon="close"
        iconSize={20}
        accessibilityLabel={t('hours.removeInterval', { day })}
        onPress={() => setDayIntervals(dayIntervals.filter((_, itemIndex) => itemIndex !== index))}
      />
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="switch"
        aria-label={day}
        aria-checked={isOpen}
        onPress={() => (isOpen ? setDayIntervals([]) : addInterval())}
        style={styles.toggle}
      >
        <SwitchIndicator isOn={isOpen} />
        <AppText
          weight="semibold"
          color={isOpen ? 'onSurface' : 'onSurfaceSubtle'}
          style={styles.name}
        >
          {width / fontScale < MIN_WIDTH_FOR_FULL_NAME ? formatWeekday(weekday, 'short') : day}
        </AppText>
        {!isOpen && (
          <AppText variant="bodySmall" color="onSurfaceSubtle" style={styles.status}>
            {t(intervals.length > 0 ? 'hours.closed' : 'hours.notSet')}
          </AppText>
        )}
      </Touchable>
      <View style={styles.intervals}>
        {dayIntervals.map((interval, index) => (
          <IntervalFields
            key={index}
            interval={interval}
            action={renderAction(index)}
            onChange={(changed) =>
              setDayIntervals(dayIntervals.map((item) => (item === interval ? changed : item)))
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', flexDirection: 'row' },
  toggle: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.regular,
    minHeight: sizes.touchTarget + 2 * spacing.xsmall,
    paddingLeft: spacing.medium,
  },
  name: { flex: 1 },
  status: { marginRight: spacing.medium },
  intervals: { gap: spacing.xsmall, paddingVertical: spacing.xsmall },
});
