import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

type BubbleInsetProps = { children: ReactNode };

/** Extends a photo or tile into the bubble's padding, so that a narrow frame remains. */
export function BubbleInset({ children }: BubbleInsetProps) {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  inset: {
    gap: spacing.xsmall,
    marginBottom: spacing.xsmall,
    marginHorizontal: -spacing.small,
    marginTop: -spacing.xsmall,
  },
});
