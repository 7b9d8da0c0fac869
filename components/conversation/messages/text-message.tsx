import { AssistantHeading } from '@/components/assistant/assistant-heading';
import { SourceLinks } from '@/components/assistant/source-links';
import { TranslationToggle } from '@/components/translation/translation-toggle';
import { useDisplayedText } from '@/components/translation/use-displayed-text';
import type { MessageResponse } from '@/lib/api/generated';

import { Bubble } from './bubble';
import { BubbleFooter } from './bubble-footer';
import { MessageText } from './message-text';

type TextMessageProps = { message: MessageResponse };

export function TextMessage({ message }: TextMessageProps) {
  const displayedText = useDisplayedText(message);

  return (
    <Bubble message={message} copiedText={displayedText.text}>
      {message.authorType === 'ai' && <AssistantHeading />}
      <MessageText message={message} text={displayedText.text} />
      <SourceLinks sources={message.sources} />
      <BubbleFooter message={message}>
        <TranslationToggle message={message} displayedText={displayedText} />
      </BubbleFooter>
    </Bubble>
  );
}
