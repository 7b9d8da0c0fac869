import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '@/components/ui/date-time-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import type { TemplateInput } from '@/lib/templates/template-input';

type ScheduleFieldsProps = { control: Control<TemplateInput> };

export function ScheduleFields({ control }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'scheduledAt' });
  const fieldProps = { onChange, isLabelHidden: true, style: styles.field };

  return (
    <>
      <SegmentedControl
        segments={[
          { value: 'now', label: t('templates.schedule.now') },
          { value: 'later', label: t('templates.schedule.later') },
        ]}
        value={value ? 'later' : 'now'}
        onChange={(mode) =>
          onChange(mode === 'now' ? null : (value ?? startOfHour(addHours(new Date(), 2))))
        }
      />
      {value && (
        <View style={styles.row}>
          <DateTimeField
            {...fieldProps}
            mode="date"
            label={t('templates.schedule.date')}
            value={value}
            minimumDate={new Date()}
          />
          <DateTimeField
            {...fieldProps}
            mode="time"
            label={t('templates.schedule.time')}
            value={value}
            error={fieldState.error?.message}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  field: { flex: 1 },
});
