import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { SkeletonBlock } from '@/components/ui/skeleton';
import type { IconName } from '@/constants/icons';
import { shadows, spacing } from '@/constants/theme';

type CardStackProps = { icon: IconName };

/** The illustration of an empty folder. */
export function CardStack({ icon }: CardStackProps) {
  return (
    <View aria-hidden style={styles.stack}>
      <Card style={[styles.rearCard, styles.rearmostCard]} />
      <Card style={styles.rearCard} />
      <Card style={styles.frontCard}>
        <IconTile icon={icon} size={40} />
        <View style={styles.lines}>
          <SkeletonBlock width="65%" height={8} />
          <SkeletonBlock width="95%" height={8} />
        </View>
        <Icon name="check-circle" size={22} color="success" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center' },
  rearCard: { height: 40, marginBottom: -27, width: 180 },
  rearmostCard: { opacity: 0.6, width: 152 },
  frontCard: { ...shadows.floating, alignItems: 'center', flexDirection: 'row', width: 208 },
  lines: { flex: 1, gap: spacing.small },
});
