import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AssistantHeading } from '@/components/assistant/assistant-heading';
import { TranslationToggle } from '@/components/translation/translation-toggle';
import { useDisplayedText } from '@/components/translation/use-displayed-text';
import { AppText } from '@/components/ui/app-text';
import { Divider } from '@/components/ui/divider';
import { InlineLink } from '@/components/ui/inline-link';
import { spacing } from '@/constants/theme';
import { useSessionUser } from '@/hooks/use-session-user';
import type { CallCard, MessageResponse } from '@/lib/api/generated';
import { getReaderSummary } from '@/lib/calls/call-labels';

/** About two lines of the card. */
const MAX_UNCOLLAPSED_LENGTH = 90;

type VoicemailTranscriptProps = { message: MessageResponse; card: CallCard };

export function VoicemailTranscript({ message, card }: VoicemailTranscriptProps) {
  const { t } = useTranslation();
  const { language } = useSessionUser();
  const displayedText = useDisplayedText(message);
  const [isExpanded, setIsExpanded] = useState(false);
  const { text, isOriginal, hasTranslation } = displayedText;
  const summary = isOriginal ? card.summary : getReaderSummary(card, language);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH;

  if (!text) {
    return (
      card.transcriptStatus && (
        <AppText variant="bodySmall" color="onSurfaceSubtle">
          {t(`calls.voicemail.noTranscript.${card.transcriptStatus}`)}
        </AppText>
      )
    );
  }

  return (
    <>
      {summary ? (
        <View style={styles.summary}>
          <AssistantHeading title={t('calls.voicemail.summary')} />
          <AppText weight="medium">{summary}</AppText>
        </View>
      ) : null}
      <Divider />
      <AppText
        variant="bodySmall"
        color="onSurfaceSubtle"
        numberOfLines={isLong && !isExpanded ? 2 : undefined}
      >
        {`“${text}”`}
      </AppText>
      {(isLong || hasTranslation) && (
        <View style={styles.links}>
          {isLong && (
            <InlineLink
              label={t(isExpanded ? 'calls.voicemail.collapse' : 'calls.voicemail.expand')}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          <View style={styles.translation}>
            <TranslationToggle message={message} displayedText={displayedText} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxsmall },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.medium,
    justifyContent: 'space-between',
  },
  translation: { alignItems: 'center', flexDirection: 'row', gap: spacing.xsmall },
});
