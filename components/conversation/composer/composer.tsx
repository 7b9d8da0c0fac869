import { StyleSheet, View } from 'react-native';

import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useCurrentTime } from '@/hooks/use-current-time';
import type { ConversationResponse } from '@/lib/api/generated';
import { getRemainingWindowMinutes } from '@/lib/inbox/service-window';

import { ClosedWindowNotice } from './closed-window-notice';
import { MessageForm } from './message-form';
import { WindowHint } from './window-hint';

type ComposerProps = { conversation: ConversationResponse };

export function Composer({ conversation }: ComposerProps) {
  const { surface: backgroundColor, outlineVariant: borderColor } = useColorTokens();
  const now = useCurrentTime();
  const remainingMinutes = getRemainingWindowMinutes(conversation.lastCustomerMessageAt, now);

  return (
    <View style={[styles.container, { backgroundColor, borderColor }]}>
      <View style={styles.content}>
        <WindowHint remainingMinutes={remainingMinutes} />
        {remainingMinutes > 0 ? (
          <MessageForm conversation={conversation} />
        ) : (
          <ClosedWindowNotice conversation={conversation} />
        )}
      </View>
      <KeyboardSpacer />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderTopWidth: 1 },
  content: {
    gap: spacing.compact,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
});
