import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorToken } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

type ScreenContainerProps = { children: ReactNode; background?: ColorToken };

/**
 * The root of every screen. It applies the top and side insets; the tab bar, ScreenFooter or
 * ScrollContent applies the bottom inset.
 */
export function ScreenContainer({ children, background = 'background' }: ScreenContainerProps) {
  const backgroundColor = useColorTokens()[background];
  const { top: paddingTop, left: paddingLeft, right: paddingRight } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { backgroundColor, paddingTop, paddingLeft, paddingRight }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
