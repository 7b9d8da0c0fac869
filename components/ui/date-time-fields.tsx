import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { DateTimeField } from './date-time-field';
import { FieldError } from './field-error';

type DateTimeFieldsProps = {
  dateLabel: string;
  timeLabel: string;
  isLabelHidden?: boolean;
  value: Date;
  minimumDate?: Date;
  error?: string;
  onChange: (value: Date) => void;
};

/** A date field and a time field that edit one `value`. They wrap if the text is large. */
export function DateTimeFields({
  dateLabel,
  timeLabel,
  minimumDate,
  ...sharedProps
}: DateTimeFieldsProps) {
  const fieldProps = { ...sharedProps, isErrorTextHidden: true };

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <DateTimeField
          {...fieldProps}
          mode="date"
          label={dateLabel}
          minimumDate={minimumDate}
          style={styles.date}
        />
        <DateTimeField {...fieldProps} mode="time" label={timeLabel} style={styles.time} />
      </View>
      <FieldError message={sharedProps.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.compact },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  date: { flexGrow: 1 },
  time: { minWidth: 116 },
});
