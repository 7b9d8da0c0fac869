import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DarkThemeScope } from '@/components/ui/dark-theme-scope';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import type { AttachmentResponse } from '@/lib/api/generated';
import { formatByteCount } from '@/lib/files/limits';

import { AttachmentImage } from './attachment-image';
import { ContentTile, TILE_WIDTH } from './content-tile';

type VisualAttachmentProps = { attachment: AttachmentResponse };

/** A photo, sticker or video, which opens in the full-screen viewer. */
export function VisualAttachment({ attachment }: VisualAttachmentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kindName = t(`files.kinds.${attachment.kind}`);
  const isSticker = attachment.kind === 'sticker';

  return (
    <Touchable
      aria-label={t('files.view', { kind: kindName })}
      onPress={() => navigation.navigate('MediaViewer', { attachment })}
      style={styles.button}
    >
      {attachment.kind === 'video' ? (
        <DarkThemeScope>
          <ContentTile style={styles.video}>
            <Icon name="play-circle" size={52} color="onSurface" />
            <AppText variant="labelMedium" color="onSurfaceVariant">
              {`${kindName} · ${formatByteCount(attachment.byteCount ?? 0)}`}
            </AppText>
          </ContentTile>
        </DarkThemeScope>
      ) : (
        <AttachmentImage
          attachment={attachment}
          accessibilityLabel={kindName}
          contentFit={isSticker ? 'contain' : 'cover'}
          style={isSticker ? styles.sticker : styles.photo}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.small },
  photo: { height: 184, minWidth: TILE_WIDTH },
  sticker: { height: 128, width: 128 },
  video: { alignItems: 'center', gap: spacing.xsmall, height: 148, justifyContent: 'center' },
});
