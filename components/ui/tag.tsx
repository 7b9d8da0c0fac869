import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, spacing, tones, type Tone } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { AppText } from './app-text';
import { Icon } from './icon';

export type TagProps = { label: string; tone?: Tone; icon?: IconName };

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { foreground, container } = tones[tone];
  const backgroundColor = useColorTokens()[container];

  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="labelSmall" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    borderRadius: radii.full,
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xsmall,
    minHeight: 20,
    paddingHorizontal: spacing.small,
  },
  label: { flexShrink: 1 },
});
