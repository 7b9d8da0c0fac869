import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPreviewContent } from '@/components/inbox/preview-content';
import { AppText } from '@/components/ui/app-text';
import { radii, spacing } from '@/constants/theme';
import { useColleagueName } from '@/hooks/use-colleague-name';
import { useColorTokens } from '@/hooks/use-color-tokens';
import type { MessagePreview } from '@/lib/api/generated';

import { BubbleInset } from './bubble-inset';

type QuotedMessageProps = { preview: MessagePreview };

/** The earlier message to which a customer replied. */
export function QuotedMessage({ preview }: QuotedMessageProps) {
  const { t } = useTranslation();
  const { background: backgroundColor, accent: borderColor } = useColorTokens();
  const authorName = useColleagueName(preview.authorId);

  return (
    <BubbleInset>
      <View accessible style={[styles.quote, { backgroundColor, borderColor }]}>
        <AppText variant="labelSmall" color="accent">
          {authorName ?? t(`thread.quotedAuthors.${preview.direction}`)}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
          {getPreviewContent(preview).text}
        </AppText>
      </View>
    </BubbleInset>
  );
}

const styles = StyleSheet.create({
  quote: {
    borderLeftWidth: 3,
    borderRadius: radii.small,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.compact,
  },
});
