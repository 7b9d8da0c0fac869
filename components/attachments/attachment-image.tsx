import { Image, type ImageContentFit } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useAttachmentUri } from '@/hooks/use-attachment-uri';
import { useColorTokens } from '@/hooks/use-color-tokens';
import type { AttachmentReference } from '@/lib/files/downloads';

type AttachmentImageProps = {
  attachment: AttachmentReference;
  accessibilityLabel: string;
  contentFit?: ImageContentFit;
  /** Must set the size. */
  style: StyleProp<ViewStyle>;
};

/** An image from the server's file store. Once shown, it is available offline. */
export function AttachmentImage({ attachment, style, ...imageProps }: AttachmentImageProps) {
  const { t } = useTranslation();
  const backgroundColor = useColorTokens().surfaceVariant;
  const { data: uri, isError } = useAttachmentUri(attachment);
  const [undecodableUri, setUndecodableUri] = useState<string>();

  if (!uri || uri === undecodableUri) {
    return (
      <View style={[styles.frame, { backgroundColor }, style]}>
        {isError || uri ? (
          <Icon name="image-off-outline" size={24} accessibilityLabel={t('files.loadFailed')} />
        ) : (
          <Icon name="image-outline" size={24} color="outline" />
        )}
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        {...imageProps}
        source={{ uri }}
        cachePolicy="memory"
        onError={() => setUndecodableUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
