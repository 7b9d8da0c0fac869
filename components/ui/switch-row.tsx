import { playHaptic } from '@/lib/feedback/haptics';

import { SettingsRow, type RowContentProps } from './settings-row';
import { SwitchIndicator } from './switch-indicator';

type SwitchRowProps = Omit<RowContentProps, 'trailing'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  function toggleValue() {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <SettingsRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      hasChevron={false}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={toggleValue}
    />
  );
}
