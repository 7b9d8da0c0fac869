import { type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { PullToRefresh } from './pull-to-refresh';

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
  const paddingBottom = useSafeAreaInsets().bottom + spacing.large;

  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      keyboardDismissMode="interactive"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.large, padding: spacing.large },
});
