import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Occupies the height of the keyboard, or of the bottom inset while the keyboard is closed. */
export function KeyboardSpacer() {
  const bottomInset = useSafeAreaInsets().bottom;
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(-keyboardOffset.value, bottomInset) }));

  return <Animated.View style={style} />;
}
