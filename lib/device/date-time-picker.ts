import type { ComponentType } from 'react';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  /** Only the part of `value` that `mode` names is meaningful. */
  onChange: (value: Date) => void;
  onDismiss: () => void;
};

/** On Android, a dialog that is open while mounted; on iOS, an inline view. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
