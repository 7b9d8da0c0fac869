import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '@/components/ui/list-skeleton';
import { spacing } from '@/constants/theme';

export function InboxSkeleton() {
  return (
    <View style={styles.container}>
      <ListSkeleton leading="avatar" rowCount={10} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.large },
});
