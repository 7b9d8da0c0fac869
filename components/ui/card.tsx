import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

type CardProps = ViewProps & {
  /** The padding and the gap between children: 12 for 'content', 16 for 'form', 0 for 'none'. */
  padding?: 'content' | 'form' | 'none';
};

export function Card({ padding = 'content', style, ...viewProps }: CardProps) {
  const { surface: backgroundColor, outlineVariant: borderColor } = useColorTokens();

  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        padding !== 'none' && styles[padding],
        { backgroundColor, borderColor },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.medium, borderWidth: 1, overflow: 'hidden' },
  content: { gap: spacing.medium, padding: spacing.medium },
  form: { gap: spacing.large, padding: spacing.large },
});
