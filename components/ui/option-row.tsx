import { useState } from 'react';

import { OptionSheet, type Option } from './option-sheet';
import { SettingsRow, type RowContentProps } from './settings-row';

export type OptionRowProps<Value> = RowContentProps & {
  options: Option<Value>[];
  value: Value;
  /** Shown while none of `options` has `value`. */
  placeholder?: string;
  onChange: (value: Value) => void;
};

/** A row that shows the selected option and opens an OptionSheet. */
export function OptionRow<Value extends string | null>({
  options,
  value,
  placeholder,
  onChange,
  ...rowProps
}: OptionRowProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SettingsRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.title ?? placeholder}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title={rowProps.title}
        options={options}
        selectedValue={value}
        onSelect={onChange}
      />
    </>
  );
}
