import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, radii, spacing, type ColorToken } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { formatCount } from '@/lib/format/counts';

import { AppText } from './app-text';

type CountBadgeProps = { count: number; fill?: ColorToken; color?: ColorToken };

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, fill = 'primary', color = 'onPrimary' }: CountBadgeProps) {
  const backgroundColor = useColorTokens()[fill];
  if (count === 0) return null;

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText
        variant="labelSmall"
        weight="bold"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formatCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.full,
    justifyContent: 'center',
    minHeight: 20,
    minWidth: 20,
    paddingHorizontal: spacing.compact,
  },
});
