import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AssistantHeading } from '@/components/assistant/assistant-heading';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/theme';
import { listCallsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDateTime } from '@/lib/format/dates';

import { useVoicemailText } from '../use-voicemail-text';

type LastVoicemailCardProps = { conversationId: string };

export function LastVoicemailCard({ conversationId }: LastVoicemailCardProps) {
  const { t } = useTranslation();
  const { data } = useQuery(listCallsOptions({ query: { filter: 'voicemail', conversationId } }));
  const voicemail = data?.items[0];
  const text = useVoicemailText(voicemail?.message);
  if (!voicemail || !text) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AssistantHeading title={t('calls.active.lastVoicemail')} />
        <AppText variant="labelMedium" color="onSurfaceSubtle">
          {formatDateTime(voicemail.startedAt)}
        </AppText>
      </View>
      <AppText numberOfLines={2}>{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xsmall },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
