import type { IconName } from '@/constants/icons';
import type { ColorToken } from '@/constants/theme';
import type { MessagePreview } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n';

type PreviewContent = { text: string; icon?: IconName; iconColor?: ColorToken };

/** Summarise `message` in one line, according to its kind. */
export function getPreviewContent(message: MessagePreview): PreviewContent {
  switch (message.kind) {
    case 'text':
      return { text: message.body };
    default:
      return { text: i18n.t('conversation.unsupported.title'), icon: 'message-question-outline' };
  }
}
