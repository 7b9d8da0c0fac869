import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

type DaySeparatorProps = { heading: string };

export function DaySeparator({ heading }: DaySeparatorProps) {
  const lineStyle = [styles.line, { backgroundColor: useColorTokens().outlineVariant }];

  return (
    <View style={styles.container}>
      <View style={lineStyle} />
      <AppText role="heading" variant="labelSmall" color="onSurfaceSubtle">
        {heading}
      </AppText>
      <View style={lineStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.regular,
    paddingBottom: spacing.medium,
    paddingTop: spacing.small,
  },
  line: { flex: 1, height: 1 },
});
