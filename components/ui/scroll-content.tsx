import { useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

// Leaves room between the focused field and the keyboard for its error text and a ScreenFooter.
const FOCUSED_FIELD_OFFSET = 120;

type ScrollContentProps = {
  children: ReactNode;
  /** Enables pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
};

/** The scrolling body of a screen, with page gutters. It keeps the focused field visible. */
export function ScrollContent({ children, onRefresh, contentStyle }: ScrollContentProps) {
  const { accent } = useColorTokens();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.large;
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      refreshControl={
        onRefresh && (
          <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} tintColor={accent} />
        )
      }
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.large, padding: spacing.large },
});
