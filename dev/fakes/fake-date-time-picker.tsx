import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { TextField } from '@/components/ui/text-field';
import type { DateTimePickerProps } from '@/lib/device/date-time-picker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Replaces the system picker with a text field whose label is the expected pattern. */
export function FakeDateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  const pattern = PATTERNS[mode];

  function handleChangeText(text: string) {
    const date = parse(text, pattern, value);
    if (text.length === pattern.length && isValid(date)) onChange(date);
  }

  return (
    <TextField
      label={pattern}
      defaultValue={format(value, pattern)}
      onChangeText={handleChangeText}
    />
  );
}
