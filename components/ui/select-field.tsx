import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { FieldLayout, type FieldProps } from './field-layout';
import { Icon } from './icon';
import { Touchable } from './touchable';

type SelectFieldProps = FieldProps & {
  /** The text of the selected value. */
  value?: string;
  placeholder?: string;
  /** The trailing icon; null removes it. */
  icon?: IconName | null;
  onPress: () => void;
};

/** A field that opens a picker, such as an OptionSheet, instead of the keyboard. */
export function SelectField({
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  return (
    <FieldLayout {...fieldProps}>
      <Touchable
        aria-label={value ? `${fieldProps.label}, ${value}` : fieldProps.label}
        onPress={onPress}
        style={styles.button}
      >
        <AppText
          variant="titleMedium"
          weight="regular"
          color={value ? 'onSurface' : 'onSurfaceSubtle'}
          numberOfLines={1}
          style={styles.value}
        >
          {value || placeholder}
        </AppText>
        {icon && <Icon name={icon} size={18} color="onSurfaceSubtle" />}
      </Touchable>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.small,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.medium,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
