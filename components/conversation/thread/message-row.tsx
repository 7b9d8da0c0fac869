import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { animations } from '@/constants/motion';
import { radii, spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import type { MessageResponse } from '@/lib/api/generated';

import { DaySeparator } from './day-separator';
import { MessageContent } from '../messages/message-content';

type MessageRowProps = {
  message: MessageResponse;
  dayHeading?: string;
  isHighlighted: boolean;
  /** True if the message arrived while the thread was open. */
  isNew: boolean;
};

export const MessageRow = memo(function MessageRow({
  message,
  dayHeading,
  isHighlighted,
  isNew,
}: MessageRowProps) {
  const backgroundColor = useColorTokens().primaryOutline;
  const entrance = useReducedMotion() ? animations.fadeIn : animations.fadeInUp;

  return (
    <View testID="message-row" style={styles.row}>
      {dayHeading && <DaySeparator heading={dayHeading} />}
      {/* The key resets the animation and local state when FlashList recycles the row. */}
      <Animated.View
        key={message.id}
        style={[isNew && entrance, isHighlighted && [styles.highlight, { backgroundColor }]]}
      >
        <MessageContent message={message} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.regular, paddingHorizontal: spacing.medium },
  highlight: { borderRadius: radii.large, margin: -spacing.xsmall, padding: spacing.xsmall },
});
