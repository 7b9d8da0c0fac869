import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { radii, spacing, type ColorToken } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useUploadProgress } from '@/lib/outbox/outbox-files';

type UploadProgressProps = { messageId: string; color: ColorToken };

export function UploadProgress({ messageId, color }: UploadProgressProps) {
  const { t } = useTranslation();
  const backgroundColor = useColorTokens()[color];
  const progress = useUploadProgress(messageId);
  if (progress === undefined) return null;
  const percentage = Math.round(progress * 100);

  return (
    <View accessible role="progressbar" style={styles.container}>
      <View style={[styles.bar, { backgroundColor, width: `${percentage}%` }]} />
      <AppText variant="labelSmall" color={color} isTabular>
        {t('files.uploading', { percentage })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xsmall, paddingVertical: spacing.xxsmall },
  bar: { borderRadius: radii.full, height: 3 },
});
