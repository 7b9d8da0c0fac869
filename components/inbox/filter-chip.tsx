import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { OptionSheet, type Option } from '@/components/ui/option-sheet';
import type { IconName } from '@/constants/icons';

type FilterChipProps = {
  title: string;
  /** The title of the option that removes the filter. */
  clearTitle: string;
  /** The text of the chip while no option is selected. Defaults to `clearTitle`. */
  placeholder?: string;
  icon?: IconName;
  hasFieldShape?: boolean;
  options: Option<string>[];
  selectedId?: string;
  onSelect: (id: string | undefined) => void;
  style?: StyleProp<ViewStyle>;
};

export function FilterChip({
  title,
  clearTitle,
  placeholder = clearTitle,
  options,
  selectedId,
  onSelect,
  ...chipProps
}: FilterChipProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedTitle = options.find((option) => option.value === selectedId)?.title;

  return (
    <>
      <Chip
        label={selectedTitle ?? placeholder}
        accessibilityLabel={`${title}: ${selectedTitle ?? clearTitle}`}
        variant={selectedTitle ? 'tonal' : 'outlined'}
        hasDropdown
        onPress={() => setIsSheetVisible(true)}
        {...chipProps}
      />
      <OptionSheet<string | null>
        title={title}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        options={[{ value: null, title: clearTitle }, ...options]}
        selectedValue={selectedId ?? null}
        onSelect={(id) => onSelect(id ?? undefined)}
      />
    </>
  );
}
