import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/row-group';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';

import { ROW_DIVIDER_INSET } from './conversation-row';

const ROW_COUNT = 9;

export function InboxSkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton>
        <RowGroup dividerInset={ROW_DIVIDER_INSET}>
          {Array.from({ length: ROW_COUNT }, (_, index) => (
            <View key={index} style={styles.row}>
              <SkeletonBlock width={44} height={44} />
              <View style={styles.lines}>
                <View style={styles.firstLine}>
                  <SkeletonBlock width={index % 2 ? '38%' : '50%'} />
                  <SkeletonBlock width={32} height={10} />
                </View>
                <SkeletonBlock width={index % 2 ? '85%' : '70%'} height={10} />
                <SkeletonBlock width={52} height={16} />
              </View>
            </View>
          ))}
        </RowGroup>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.large },
  row: { flexDirection: 'row', gap: spacing.medium, padding: spacing.medium },
  lines: { flex: 1, gap: spacing.regular, paddingTop: spacing.xxsmall },
  firstLine: { flexDirection: 'row', justifyContent: 'space-between' },
});
