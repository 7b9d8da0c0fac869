import type { MessageResponse } from '@/lib/api/generated';

import { Bubble } from './bubble';
import { BubbleFooter } from './bubble-footer';
import { MessageText } from './message-text';

type TextMessageProps = { message: MessageResponse };

export function TextMessage({ message }: TextMessageProps) {
  return (
    <Bubble message={message}>
      <MessageText message={message} />
      <BubbleFooter message={message} />
    </Bubble>
  );
}
