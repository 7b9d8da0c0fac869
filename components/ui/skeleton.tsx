import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, radii } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

const MIN_OPACITY = 0.55;

type SkeletonProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Pulses the SkeletonBlocks inside it. Reanimated omits the pulse when Reduce Motion is on. */
export function Skeleton({ children, style }: SkeletonProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: durations.skeletonPulse / 2 });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulse]}
    >
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = { width: DimensionValue; height?: number; borderRadius?: number };

export function SkeletonBlock({
  width,
  height = 12,
  borderRadius = radii.full,
}: SkeletonBlockProps) {
  const backgroundColor = useColorTokens().surfaceVariant;

  return <View style={{ backgroundColor, borderRadius, height, width }} />;
}
