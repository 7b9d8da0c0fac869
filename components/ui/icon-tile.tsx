import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { tones, type Tone } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { Icon } from './icon';

const GLYPH_SIZES = { 32: 18, 40: 22, 44: 24, 64: 30 };

type IconTileProps = { icon: IconName; tone?: Tone; size?: keyof typeof GLYPH_SIZES };

export function IconTile({ icon, tone = 'primary', size = 32 }: IconTileProps) {
  const backgroundColor = useColorTokens()[tones[tone].container];

  return (
    <View
      style={[styles.tile, { backgroundColor, borderRadius: size / 4, height: size, width: size }]}
    >
      <Icon name={icon} size={GLYPH_SIZES[size]} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
