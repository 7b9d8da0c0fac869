import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing, type Tone } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Touchable } from './touchable';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Rendered before the title, such as an Avatar. */
  leading?: ReactNode;
  /** Rendered after the title, such as a Tag. */
  trailing?: ReactNode;
  isDisabled?: boolean;
};

type SettingsRowProps = RowContentProps &
  AccessibilityProps & {
    value?: string;
    onPress?: () => void;
    isDestructive?: boolean;
    /** Defaults to true for a pressable row that is not destructive. */
    hasChevron?: boolean;
  };

export function SettingsRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  value,
  onPress,
  isDisabled,
  isDestructive,
  tone = isDestructive ? 'error' : 'primary',
  hasChevron = onPress !== undefined && !isDestructive,
  ...accessibilityProps
}: SettingsRowProps) {
  const titleColor = isDestructive ? 'error' : 'onSurface';
  const style = [styles.row, subtitle ? styles.rowWithSubtitle : null];
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.titles}>
        <AppText
          weight="semibold"
          color={isDisabled ? 'onSurfaceSubtle' : titleColor}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="labelMedium" color="onSurfaceSubtle">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.accessories}>
        {value ? (
          <AppText
            variant="bodySmall"
            color="onSurfaceSubtle"
            numberOfLines={1}
            style={styles.value}
          >
            {value}
          </AppText>
        ) : null}
        {trailing}
        {hasChevron && <Icon name="chevron-right" color="onSurfaceSubtle" />}
      </View>
    </>
  );

  if (!onPress)
    return (
      <View {...accessibilityProps} style={style}>
        {content}
      </View>
    );
  return (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    minHeight: 48,
    paddingHorizontal: spacing.medium,
  },
  rowWithSubtitle: { minHeight: 56 },
  titles: { flex: 1, gap: spacing.xxsmall, paddingVertical: spacing.small },
  accessories: { alignItems: 'center', flexDirection: 'row', gap: spacing.xsmall, maxWidth: '50%' },
  value: { flexShrink: 1 },
});
