import type { MessageResponse } from '@/lib/api/generated';

import { TextMessage } from './text-message';
import { UnsupportedMessage } from './unsupported-message';

type MessageContentProps = { message: MessageResponse };

export function MessageContent({ message }: MessageContentProps) {
  switch (message.kind) {
    case 'text':
      return <TextMessage message={message} />;
    default:
      return <UnsupportedMessage message={message} />;
  }
}
