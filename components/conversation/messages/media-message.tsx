import { MessageAttachment } from '@/components/attachments/message-attachment';
import { UploadProgress } from '@/components/attachments/upload-progress';
import { TranslationToggle } from '@/components/translation/translation-toggle';
import { useDisplayedText } from '@/components/translation/use-displayed-text';
import type { MessageResponse } from '@/lib/api/generated';

import { Bubble } from './bubble';
import { BubbleFooter } from './bubble-footer';
import { BubbleInset } from './bubble-inset';
import { getBubblePalette } from './bubble-palette';
import { MessageText } from './message-text';

type MediaMessageProps = { message: MessageResponse };

export function MediaMessage({ message }: MediaMessageProps) {
  const displayedText = useDisplayedText(message);

  return (
    <Bubble message={message} copiedText={displayedText.text}>
      {message.attachment && (
        <BubbleInset>
          <MessageAttachment messageId={message.id} attachment={message.attachment} />
        </BubbleInset>
      )}
      <UploadProgress messageId={message.id} color={getBubblePalette(message).subtleText} />
      <MessageText message={message} text={displayedText.text} />
      <BubbleFooter message={message}>
        <TranslationToggle message={message} displayedText={displayedText} />
      </BubbleFooter>
    </Bubble>
  );
}
