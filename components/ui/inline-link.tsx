import { Pressable, StyleSheet } from 'react-native';

import { sizes, typography, type ColorToken } from '@/constants/theme';

import { AppText } from './app-text';

const TOUCH_PADDING = (sizes.touchTarget - typography.labelMedium.lineHeight) / 2;

type InlineLinkProps = { label: string; onPress: () => void; color?: ColorToken };

/** A small text button whose touch target extends beyond the line that it occupies. */
export function InlineLink({ label, onPress, color = 'accent' }: InlineLinkProps) {
  return (
    <Pressable role="button" onPress={onPress} style={styles.target}>
      {({ pressed }) => (
        <AppText
          variant="labelMedium"
          weight="semibold"
          color={color}
          numberOfLines={1}
          style={pressed && styles.pressed}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, marginVertical: -TOUCH_PADDING, paddingVertical: TOUCH_PADDING },
  pressed: { textDecorationLine: 'underline' },
});
