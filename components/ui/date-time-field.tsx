import { set } from 'date-fns/set';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '@/lib/device/date-time-picker';
import { getServices } from '@/lib/device/services';
import { formatDate, formatShortDate, formatTime } from '@/lib/format/dates';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import type { FieldProps } from './field-layout';
import { SelectField } from './select-field';

const MODE_ICONS = { date: 'calendar-blank-outline', time: 'clock-outline' } as const;

type DateTimeFieldProps = FieldProps &
  Omit<DateTimePickerProps, 'onDismiss'> & { hasIcon?: boolean };

function combineDateAndTime(date: Date, time: Date): Date {
  return set(date, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

/** Edits the date or the time of `value` with the system picker, and keeps the other part. */
export function DateTimeField({
  mode,
  value,
  minimumDate,
  onChange,
  hasIcon = true,
  ...fieldProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = getServices();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(value);
  const text =
    mode === 'time' ? formatTime(value) : `${formatDate(value, 'EEE')} ${formatShortDate(value)}`;

  function openPicker() {
    setDraft(value);
    setIsOpen(true);
  }

  function closePicker() {
    setIsOpen(false);
  }

  function commitSelection(selection: Date) {
    closePicker();
    onChange(
      mode === 'date' ? combineDateAndTime(selection, value) : combineDateAndTime(value, selection),
    );
  }

  const pickerProps = { mode, minimumDate, value: draft, onDismiss: closePicker };

  return (
    <>
      <SelectField
        {...fieldProps}
        value={text}
        icon={hasIcon ? MODE_ICONS[mode] : null}
        onPress={openPicker}
      />
      {Platform.OS === 'android' ? (
        isOpen && <DateTimePicker {...pickerProps} onChange={commitSelection} />
      ) : (
        <BottomSheet
          isVisible={isOpen}
          onDismiss={closePicker}
          title={fieldProps.label}
          footer={<Button label={t('common.done')} onPress={() => commitSelection(draft)} />}
        >
          <View style={styles.picker}>
            <DateTimePicker {...pickerProps} onChange={setDraft} />
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
