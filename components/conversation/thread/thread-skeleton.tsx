import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { radii, spacing } from '@/constants/theme';

const BUBBLE_SIZES = [
  { width: 240, height: 72 },
  { width: 200, height: 52 },
  { width: 160, height: 52 },
  { width: 260, height: 72 },
];

export function ThreadSkeleton() {
  return (
    <Skeleton style={styles.container}>
      {BUBBLE_SIZES.map((size, index) => (
        <View key={index} style={index % 2 === 1 && styles.outgoing}>
          <SkeletonBlock {...size} borderRadius={radii.medium} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.regular, justifyContent: 'flex-end', padding: spacing.medium },
  outgoing: { alignItems: 'flex-end' },
});
