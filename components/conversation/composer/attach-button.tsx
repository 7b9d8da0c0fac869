import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';
import { pickMessageFiles, type FileSource } from '@/lib/files/picking';
import { addDraftFiles } from '@/lib/threads/draft-files';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', tone: 'primary' },
  { source: 'library', icon: 'image-multiple-outline', tone: 'teal' },
  { source: 'document', icon: 'file-document-outline', tone: 'warning' },
] as const;

type AttachButtonProps = { draftKey: string };

export function AttachButton({ draftKey }: AttachButtonProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const picking = useMutation({
    // The files join the draft that was open when picking began, even if the mode changes meanwhile.
    mutationFn: async (source: FileSource) =>
      addDraftFiles(draftKey, await pickMessageFiles(source)),
  });

  return (
    <>
      <IconButton
        icon="paperclip"
        accessibilityLabel={t('files.attach')}
        isLoading={picking.isPending}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <ActionSheet
        title={t('files.attach')}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        actions={SOURCES.map(({ source, icon, tone }) => ({
          icon,
          tone,
          title: t(`files.sources.${source}.title`),
          subtitle: t(`files.sources.${source}.subtitle`),
          onPress: () => picking.mutate(source),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: -spacing.small },
});
