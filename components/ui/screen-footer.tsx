import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

type ScreenFooterProps = { children: ReactNode };

/** Holds a screen's main action above the home indicator, or above the keyboard when it is open. */
export function ScreenFooter({ children }: ScreenFooterProps) {
  const { surface: backgroundColor, outlineVariant: borderColor } = useColorTokens();
  const bottomInset = useSafeAreaInsets().bottom;
  const paddingBottom = bottomInset + spacing.medium;

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View style={[styles.footer, { backgroundColor, borderColor, paddingBottom }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: 1,
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.medium,
  },
});
