import Svg, { G, Path, Rect } from 'react-native-svg';

import { lightColors } from '@/constants/theme';

type LogoProps = { size: number };

/** The drawing in assets/logo.svg. Its colours are the same in both themes. */
export function Logo({ size }: LogoProps) {
  const { primary, onPrimary } = lightColors;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={primary} />
      <G fill="none" stroke={onPrimary} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M67.4 29.1A26 26 0 1 0 67.4 65.9" strokeWidth={9} />
        <Path d="M39.5 44v7M50 38v19M60.5 42v11M71 46v3" strokeWidth={6} />
        <Path d="M25.5 60 20.5 76 37 71.5Z" fill={onPrimary} strokeWidth={3} />
      </G>
    </Svg>
  );
}
