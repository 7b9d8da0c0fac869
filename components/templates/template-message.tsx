import { useTranslation } from 'react-i18next';

import { MessageAttachment } from '@/components/attachments/message-attachment';
import { Bubble } from '@/components/conversation/messages/bubble';
import { BubbleFooter } from '@/components/conversation/messages/bubble-footer';
import { BubbleInset } from '@/components/conversation/messages/bubble-inset';
import { getBubblePalette } from '@/components/conversation/messages/bubble-palette';
import { MessageText } from '@/components/conversation/messages/message-text';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { MessageResponse } from '@/lib/api/generated';

import { TemplateButtons } from './template-buttons';

type TemplateMessageProps = { message: MessageResponse };

export function TemplateMessage({ message }: TemplateMessageProps) {
  const { t } = useTranslation();
  const color = getBubblePalette(message).subtleText;

  return (
    <Bubble message={message}>
      {message.attachment && (
        <BubbleInset>
          <MessageAttachment messageId={message.id} attachment={message.attachment} />
        </BubbleInset>
      )}
      <MessageText message={message} />
      <BubbleFooter message={message}>
        <Icon
          name={message.broadcastId ? 'bullhorn-outline' : 'text-box-outline'}
          size={13}
          color={color}
        />
        <AppText variant="labelSmall" weight="regular" color={color}>
          {t(message.broadcastId ? 'broadcasts.broadcast' : 'templates.template')}
        </AppText>
      </BubbleFooter>
      <TemplateButtons labels={message.template?.buttonLabels ?? []} color={color} />
    </Bubble>
  );
}
