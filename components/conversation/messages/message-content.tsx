import type { MessageResponse } from '@/lib/api/generated';

import { TextMessage } from './text-message';
import { UnsupportedMessage } from './unsupported-message';

type MessageContentProps = { message: MessageResponse };

export function MessageContent({ message }: MessageContentProps) {
  switch (message.kind) {
    case 'text':
      return <TextMessage message={message} />;
    default:
      // A kind without a case fails the type check. A kind from a newer server gets the placeholder.
      message.kind satisfies 'unsupported';
      return <UnsupportedMessage message={message} />;
  }
}
