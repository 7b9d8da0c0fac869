import { AppText } from '@/components/ui/app-text';
import type { MessageResponse } from '@/lib/api/generated';

import { Bubble } from './bubble';
import { BubbleFooter } from './bubble-footer';
import { getBubblePalette } from './bubble-palette';

type TextMessageProps = { message: MessageResponse };

export function TextMessage({ message }: TextMessageProps) {
  return (
    <Bubble message={message}>
      <AppText color={getBubblePalette(message).text}>{message.body}</AppText>
      <BubbleFooter message={message} />
    </Bubble>
  );
}
