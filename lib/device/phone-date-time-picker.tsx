import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './date-time-picker';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

export function PhoneDateTimePicker({ onChange, ...pickerProps }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[pickerProps.mode] : 'default'}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
