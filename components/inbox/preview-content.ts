import { ATTACHMENT_ICONS } from '@/components/attachments/attachment-icons';
import type { IconName } from '@/constants/icons';
import type { ColorToken } from '@/constants/theme';
import type { MessagePreview, MessageResponse } from '@/lib/api/generated';
import { formatCallLength, getCallOutcome } from '@/lib/calls/call-labels';
import { i18n } from '@/lib/i18n';

type PreviewContent = { text: string; icon?: IconName; iconColor?: ColorToken };

/** Summarise `message` in one line, according to its kind. */
export function getPreviewContent(message: MessagePreview | MessageResponse): PreviewContent {
  if (message.kind === 'call' && message.call) {
    const { title, icon, tone } = getCallOutcome({ ...message.call, direction: message.direction });
    const { state, durationSec } = message.call;
    const text = state === 'answered' ? `${title}, ${formatCallLength(durationSec)}` : title;
    return { text, icon, iconColor: tone === 'error' ? 'error' : undefined };
  }

  const fileKind =
    ('attachment' in message ? message.attachment?.kind : message.attachmentKind) ?? 'document';
  const bodyOrFileKind = message.body || i18n.t(`files.kinds.${fileKind}`);

  switch (message.kind) {
    case 'text':
      return { text: message.body };
    case 'media':
      return { text: bodyOrFileKind, icon: ATTACHMENT_ICONS[fileKind] };
    case 'template':
      return { text: message.body, icon: 'text-box-outline' };
    case 'quote':
      return { text: message.body, icon: 'file-document-outline' };
    case 'location':
      return { text: message.body || i18n.t('thread.location'), icon: 'map-marker-outline' };
    case 'contacts':
      return { text: message.body || i18n.t('thread.contactCard'), icon: 'account-box-outline' };
    case 'voicemail':
      return {
        text: message.body || i18n.t('calls.voicemail.title'),
        icon: 'voicemail',
        iconColor: 'error',
      };
    case 'note':
      return { text: bodyOrFileKind, icon: 'lock-outline', iconColor: 'onNoteContainer' };
    default:
      return { text: i18n.t('conversation.unsupported.title'), icon: 'message-question-outline' };
  }
}
