import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeFields } from '@/components/ui/date-time-fields';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { TemplateInput } from '@/lib/templates/template-input';

type ScheduleFieldsProps = { control: Control<TemplateInput> };

export function ScheduleFields({ control }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'scheduledAt' });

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
        <DateTimeFields
          dateLabel={t('templates.schedule.date')}
          timeLabel={t('templates.schedule.time')}
          isLabelHidden
          value={value}
          minimumDate={new Date()}
          error={fieldState.error?.message}
          onChange={onChange}
        />
      )}
    </>
  );
}
