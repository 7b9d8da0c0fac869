import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

export const TILE_WIDTH = 264;

/** The surface of a file, location or contact card inside a bubble or a note. */
export function ContentTile({ style, ...viewProps }: ViewProps) {
  const backgroundColor = useColorTokens().background;
  return <View {...viewProps} style={[styles.tile, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.small, minWidth: TILE_WIDTH, overflow: 'hidden' },
});
