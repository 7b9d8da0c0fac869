import type { CSSAnimationProperties } from 'react-native-reanimated';

import { durations, spacing } from './theme';

const MAX_ROW_HEIGHT = 88;

/** Styles for an Animated.View. Apply only `fadeIn` while Reduce Motion is on. */
export const animations = {
  fadeIn: { animationName: { from: { opacity: 0 } }, animationDuration: durations.list },
  fadeInUp: {
    animationName: { from: { opacity: 0, transform: [{ translateY: spacing.small }] } },
    animationDuration: durations.list,
  },
  collapse: {
    animationName: { from: { maxHeight: MAX_ROW_HEIGHT }, to: { maxHeight: 0, opacity: 0 } },
    animationDuration: durations.list,
    animationFillMode: 'forwards',
  },
} satisfies Record<string, CSSAnimationProperties>;
