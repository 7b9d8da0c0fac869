import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { SettingsRow } from '@/components/ui/settings-row';
import { spacing } from '@/constants/theme';
import type { AttachmentResponse } from '@/lib/api/generated';
import { formatByteCount, getExtension } from '@/lib/files/limits';

import { AudioPlayer } from './audio-player';
import { ContentTile } from './content-tile';
import { useAttachmentExport } from './use-attachment-export';

type FileAttachmentProps = { attachment: AttachmentResponse };

/** A document or an audio file, with a menu to share or save it. */
export function FileAttachment({ attachment }: FileAttachmentProps) {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { pendingAction, exportFile } = useAttachmentExport(attachment);
  const extension = getExtension(attachment.filename);
  const details = [extension.toUpperCase(), formatByteCount(attachment.byteCount ?? 0)]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      {attachment.kind === 'audio' ? (
        <ContentTile style={styles.audio}>
          <AudioPlayer attachment={attachment} />
          <IconButton
            icon="dots-vertical"
            iconSize={20}
            accessibilityLabel={t('files.options')}
            isLoading={Boolean(pendingAction)}
            onPress={() => setIsMenuVisible(true)}
          />
        </ContentTile>
      ) : (
        <ContentTile>
          <SettingsRow
            leading={
              extension === 'pdf' ? (
                <IconTile icon="file-pdf-box" tone="error" size={40} />
              ) : (
                <IconTile icon="file-document-outline" size={40} />
              )
            }
            title={attachment.filename}
            subtitle={pendingAction ? t('files.downloading') : details}
            onPress={() => setIsMenuVisible(true)}
          />
        </ContentTile>
      )}
      <ActionSheet
        title={attachment.filename}
        subtitle={details}
        isVisible={isMenuVisible}
        onDismiss={() => setIsMenuVisible(false)}
        actions={[
          {
            title: t('files.share'),
            icon: 'share-variant-outline',
            onPress: () => exportFile('share'),
          },
          { title: t('files.save'), icon: 'tray-arrow-down', onPress: () => exportFile('save') },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  audio: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing.small,
    paddingVertical: spacing.small,
  },
});
