import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import type { MessageResponse } from '@/lib/api/generated';

import { MessageContent } from '../messages/message-content';
import { DaySeparator } from './day-separator';

type MessageRowProps = { message: MessageResponse; dayHeading?: string; isHighlighted: boolean };

export const MessageRow = memo(function MessageRow({
  message,
  dayHeading,
  isHighlighted,
}: MessageRowProps) {
  const backgroundColor = useColorTokens().primaryOutline;

  return (
    <View testID="message-row" style={styles.row}>
      {dayHeading && <DaySeparator heading={dayHeading} />}
      <View style={isHighlighted && [styles.highlight, { backgroundColor }]}>
        {/* The key resets a message's local state when FlashList recycles the row. */}
        <MessageContent key={message.id} message={message} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.regular, paddingHorizontal: spacing.medium },
  highlight: { borderRadius: radii.large, margin: -spacing.xsmall, padding: spacing.xsmall },
});
