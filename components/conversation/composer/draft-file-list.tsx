import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ATTACHMENT_ICONS } from '@/components/attachments/attachment-icons';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { radii, spacing } from '@/constants/theme';
import type { LocalFile } from '@/lib/device/file-storage';
import { formatByteCount, getUploadKind } from '@/lib/files/limits';

type DraftFileListProps = { files: LocalFile[]; onRemove: (file: LocalFile) => void };

export function DraftFileList({ files, onRemove }: DraftFileListProps) {
  const { t } = useTranslation();
  if (files.length === 0) return null;

  function renderFile(file: LocalFile) {
    const kind = getUploadKind(file);
    return (
      <Card key={file.uri} padding="none" style={styles.card}>
        {kind === 'image' ? (
          <Image source={{ uri: file.uri }} cachePolicy="memory" style={styles.thumbnail} />
        ) : (
          <IconTile icon={ATTACHMENT_ICONS[kind]} size={44} />
        )}
        <View style={styles.details}>
          <AppText variant="bodySmall" weight="semibold" numberOfLines={1}>
            {file.name}
          </AppText>
          <AppText variant="labelMedium" color="onSurfaceSubtle">
            {formatByteCount(file.byteCount)}
          </AppText>
        </View>
        <IconButton
          icon="close"
          iconSize={18}
          accessibilityLabel={t('files.remove', { name: file.name })}
          onPress={() => onRemove(file)}
        />
      </Card>
    );
  }

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
      {files.map(renderFile)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small, paddingBottom: spacing.compact },
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing.compact,
    paddingVertical: spacing.compact,
  },
  thumbnail: { borderRadius: radii.small, height: 44, width: 44 },
  details: { maxWidth: 160, paddingLeft: spacing.small },
});
