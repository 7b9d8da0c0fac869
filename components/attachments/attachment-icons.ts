import type { IconName } from '@/constants/icons';
import type { AttachmentKind } from '@/lib/api/generated';

export const ATTACHMENT_ICONS: Record<AttachmentKind, IconName> = {
  image: 'image-outline',
  video: 'video-outline',
  audio: 'microphone-outline',
  document: 'file-document-outline',
  sticker: 'sticker-emoji',
};
