import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import type { PhotoOptions } from '@/lib/files/photo-conversion';
import { pickPhoto } from '@/lib/files/picking';
import { uploadFile } from '@/lib/files/uploads';

/** With useIsMutating, a form can disable Save while an image is uploading. */
export const imageUploadFilter = { mutationKey: ['image-upload'] };

type ImageFieldProps = {
  label: string;
  attachmentId: string | null;
  photoOptions: PhotoOptions;
  onChange: (attachmentId: string | null) => void;
  /** The preview of `attachmentId`. */
  children: ReactNode;
};

export function ImageField({
  label,
  attachmentId,
  photoOptions,
  onChange,
  children,
}: ImageFieldProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const upload = useMutation({
    ...imageUploadFilter,
    async mutationFn(source: 'camera' | 'library') {
      const photo = await pickPhoto(source, photoOptions);
      if (photo) onChange((await uploadFile(photo)).id);
    },
  });
  const actions: SheetAction[] = [
    {
      icon: 'image-outline',
      title: t('account.image.choose'),
      onPress: () => upload.mutate('library'),
    },
    {
      icon: 'camera-outline',
      title: t('account.image.take'),
      onPress: () => upload.mutate('camera'),
    },
  ];
  if (attachmentId) {
    actions.push({
      icon: 'trash-can-outline',
      title: t('common.remove'),
      isDestructive: true,
      onPress: () => onChange(null),
    });
  }

  return (
    <View style={styles.field}>
      {children}
      <Button
        variant="text"
        label={label}
        isLoading={upload.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title={label}
        actions={actions}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
});
