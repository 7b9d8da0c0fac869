import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { MessageResponse } from '@/lib/api/generated';

import { MessageContent } from '../messages/message-content';
import { DaySeparator } from './day-separator';

type MessageRowProps = { message: MessageResponse; dayHeading?: string };

export const MessageRow = memo(function MessageRow({ message, dayHeading }: MessageRowProps) {
  return (
    <View testID="message-row" style={styles.row}>
      {dayHeading && <DaySeparator heading={dayHeading} />}
      {/* The key resets a message's local state when FlashList recycles the row. */}
      <MessageContent key={message.id} message={message} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.regular, paddingHorizontal: spacing.medium },
});
