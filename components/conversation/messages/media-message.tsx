import { MessageAttachment } from '@/components/attachments/message-attachment';
import { UploadProgress } from '@/components/attachments/upload-progress';
import type { MessageResponse } from '@/lib/api/generated';

import { Bubble } from './bubble';
import { BubbleFooter } from './bubble-footer';
import { BubbleInset } from './bubble-inset';
import { getBubblePalette } from './bubble-palette';
import { MessageText } from './message-text';

type MediaMessageProps = { message: MessageResponse };

export function MediaMessage({ message }: MediaMessageProps) {
  return (
    <Bubble message={message}>
      {message.attachment && (
        <BubbleInset>
          <MessageAttachment messageId={message.id} attachment={message.attachment} />
        </BubbleInset>
      )}
      <UploadProgress messageId={message.id} color={getBubblePalette(message).subtleText} />
      <MessageText message={message} />
      <BubbleFooter message={message} />
    </Bubble>
  );
}
