import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { SettingsRow } from '@/components/ui/settings-row';
import type { AttachmentResponse } from '@/lib/api/generated';
import { retryAttachmentDownloadMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { storeMessage } from '@/lib/threads/thread-store';

import { ATTACHMENT_ICONS } from './attachment-icons';
import { ContentTile } from './content-tile';
import { FileAttachment } from './file-attachment';
import { VisualAttachment } from './visual-attachment';

type MessageAttachmentProps = { messageId: string; attachment: AttachmentResponse };

export function MessageAttachment({ messageId, attachment }: MessageAttachmentProps) {
  const { t } = useTranslation();
  const retry = useMutation({ ...retryAttachmentDownloadMutation(), onSuccess: storeMessage });
  const { kind, status } = attachment;

  if (status === 'ready') {
    const Attachment = kind === 'audio' || kind === 'document' ? FileAttachment : VisualAttachment;
    return <Attachment attachment={attachment} />;
  }
  const hasFailed = status === 'failed';
  return (
    <ContentTile>
      <SettingsRow
        icon={ATTACHMENT_ICONS[kind]}
        tone={hasFailed ? 'error' : 'neutral'}
        title={kind === 'document' ? attachment.filename : t(`files.kinds.${kind}`)}
        subtitle={t(hasFailed ? 'files.receiveFailed' : 'files.receiving')}
        trailing={
          hasFailed && (
            <IconButton
              icon="refresh"
              color="accent"
              accessibilityLabel={t('common.tryAgain')}
              isLoading={retry.isPending}
              onPress={() => retry.mutate({ path: { message_id: messageId } })}
            />
          )
        }
      />
    </ContentTile>
  );
}
