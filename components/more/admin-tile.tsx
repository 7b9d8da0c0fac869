import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { radii, spacing } from '@/constants/theme';

const MAX_FONT_SCALE_FOR_FOUR_COLUMNS = 1.15;

type AdminTileProps = { icon: IconName; label: string; onPress: () => void };

export function AdminTile({ icon, label, onPress }: AdminTileProps) {
  const width = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_FOUR_COLUMNS ? '50%' : '25%';

  return (
    <Touchable onPress={onPress} style={[styles.tile, { width }]}>
      <IconTile icon={icon} />
      <AppText variant="labelMedium" weight="medium" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: radii.control,
    gap: spacing.xsmall,
    paddingVertical: spacing.small,
  },
});
