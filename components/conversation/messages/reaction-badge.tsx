import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { radii, spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import type { MessageDirection } from '@/lib/api/generated';

type ReactionBadgeProps = { emoji: string; direction: MessageDirection };

export function ReactionBadge({ emoji, direction }: ReactionBadgeProps) {
  const { t } = useTranslation();
  const { surface: backgroundColor, outlineVariant: borderColor } = useColorTokens();

  return (
    <View
      accessible
      role="img"
      aria-label={t('thread.reaction', { emoji })}
      style={[styles.badge, styles[direction], { backgroundColor, borderColor }]}
    >
      <AppText>{emoji}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.full,
    borderWidth: 1,
    marginHorizontal: spacing.medium,
    marginTop: -spacing.compact,
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.xxsmall,
  },
  in: { alignSelf: 'flex-start' },
  out: { alignSelf: 'flex-end' },
});
