import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { RowGroup } from './row-group';
import { Skeleton, SkeletonBlock } from './skeleton';

const LEADING_SHAPES = {
  tile: { width: 32, height: 32, borderRadius: radii.small },
  avatar: { width: 40, height: 40, borderRadius: radii.full },
};

type ListSkeletonProps = {
  rowCount?: number;
  leading?: keyof typeof LEADING_SHAPES;
  style?: StyleProp<ViewStyle>;
};

/** The loading state of a card of two-line rows. */
export function ListSkeleton({ rowCount = 5, leading = 'tile', style }: ListSkeletonProps) {
  const leadingShape = LEADING_SHAPES[leading];

  return (
    <Skeleton style={style}>
      <RowGroup dividerInset={leadingShape.width + 2 * spacing.medium}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock {...leadingShape} />
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 ? '40%' : '55%'} />
              <SkeletonBlock width={index % 2 ? '85%' : '70%'} height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.medium, padding: spacing.medium },
  lines: { flex: 1, gap: spacing.small },
});
