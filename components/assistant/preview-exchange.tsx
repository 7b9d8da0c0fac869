import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { radii, spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import type { AssistantDecision } from '@/lib/api/generated';

import { AssistantHeading } from './assistant-heading';
import { SourceLinks } from './source-links';

type PreviewExchangeProps = { question: string; decision: AssistantDecision };

export function PreviewExchange({ question, decision }: PreviewExchangeProps) {
  const { t } = useTranslation();
  const { primary, primaryContainer } = useColorTokens();
  const { action, reply, sources, unsureReason } = decision;
  const text = unsureReason ? t(`assistant.reasons.${unsureReason}`) : reply;

  return (
    <>
      <View style={[styles.bubble, styles.question, { backgroundColor: primary }]}>
        <AppText color="onPrimary">{question}</AppText>
      </View>
      <View aria-live="polite" style={[styles.bubble, { backgroundColor: primaryContainer }]}>
        <AssistantHeading />
        {text ? <AppText>{text}</AppText> : null}
        <SourceLinks sources={sources} />
        <AppText variant="labelMedium" color="onSurfaceVariant">
          {t(`assistant.actions.${action}`)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    borderRadius: radii.medium,
    gap: spacing.xxsmall,
    maxWidth: '90%',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
  question: { alignSelf: 'flex-end' },
});
