import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { CountBadge } from './count-badge';

type TabBadgeProps = { count: number };

/** A CountBadge with a ring that separates it from the tab icon. */
export function TabBadge({ count }: TabBadgeProps) {
  const backgroundColor = useColorTokens().surface;
  if (count === 0) return null;

  return (
    <View style={[styles.ring, { backgroundColor }]}>
      <CountBadge count={count} fill="negativeFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radii.full, padding: spacing.xxsmall },
});
