import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';

import { AppText } from './app-text';

type TabHeaderProps = {
  title: string;
  /** Rendered directly after the title, such as a filter chip. */
  accessory?: ReactNode;
  actions?: ReactNode;
};

export function TabHeader({ title, accessory, actions }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="headlineSmall"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        numberOfLines={1}
      >
        {title}
      </AppText>
      <View style={styles.accessory}>{accessory}</View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.header,
    paddingLeft: spacing.large,
    paddingRight: spacing.compact,
  },
  accessory: { flex: 1, flexDirection: 'row', paddingLeft: spacing.medium },
});
