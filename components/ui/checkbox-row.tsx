import { playHaptic } from '@/lib/feedback/haptics';

import { Icon } from './icon';
import { SettingsRow, type RowContentProps } from './settings-row';

type CheckboxRowProps = Omit<RowContentProps, 'trailing'> & {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps) {
  return (
    <SettingsRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      hasChevron={false}
      trailing={
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isChecked ? 'accent' : 'outline'}
        />
      }
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}
    />
  );
}
