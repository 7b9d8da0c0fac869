import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { darkColors, lightColors } from '@/constants/theme';
import type { MapViewProps } from '@/lib/device/map-view';

const STREET_GRID_PATH = Array.from({ length: 16 }, (_, index) => {
  const offset = index * 36 - 100 + (index % 3) * 7;
  return `M${offset} 0l100 400M0 ${offset + 100}l400 -100`;
}).join('');

/** An invented street plan, which does not correspond to the coordinates. */
export function FakeMapBackground({ colorScheme }: Pick<MapViewProps, 'colorScheme'>) {
  const colors = colorScheme === 'dark' ? darkColors : lightColors;

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 400 400"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={400} height={400} fill={colors.surfaceVariant} />
      <Path d={STREET_GRID_PATH} stroke={colors.surface} strokeWidth={2.5} />
      <Circle cx={385} cy={55} r={70} fill={colors.successContainer} />
      <G fill="none">
        <Path d="M190 -10C110 110 150 260 30 410" stroke={colors.primaryOutline} strokeWidth={22} />
        <Path d="M-10 170Q170 220 410 150" stroke={colors.surface} strokeWidth={8} />
        <Path d="M290 -10C330 220 300 330 -10 350" stroke={colors.noteOutline} strokeWidth={6} />
      </G>
    </Svg>
  );
}
