import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AudioPlayer } from '@/components/attachments/audio-player';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { spacing } from '@/constants/theme';
import { useColleagueName } from '@/hooks/use-colleague-name';
import type { MessageResponse } from '@/lib/api/generated';
import { formatCallLength, getCallOutcome } from '@/lib/calls/call-labels';
import { formatTime } from '@/lib/format/dates';

import { VoicemailTranscript } from './voicemail-transcript';

type CallMessageProps = { message: MessageResponse };

/** The thread's card of a call or a voicemail. */
export function CallMessage({ message }: CallMessageProps) {
  const { call, direction, attachment } = message;
  const { t } = useTranslation();
  const colleagueName = useColleagueName(call?.userId);
  if (!call) return null;

  const { title, icon, tone } = getCallOutcome({ ...call, direction });
  const isAnswered = call.state === 'answered';
  const details = [
    colleagueName,
    isAnswered && formatCallLength(call.durationSec),
    isAnswered && call.endReason === 'connection_lost' && t('calls.results.connection_lost'),
    call.outOfHoursResult && t(`calls.outOfHours.${call.outOfHoursResult}`),
  ].filter(Boolean);

  return (
    <Card style={[styles.card, styles[direction]]}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.titles}>
          <AppText weight="semibold">
            {call.state === 'voicemail' ? t('calls.voicemail.cardTitle') : title}
          </AppText>
          {details.length > 0 && (
            <AppText variant="labelMedium" color="onSurfaceSubtle">
              {details.join(' · ')}
            </AppText>
          )}
        </View>
        <AppText variant="labelSmall" weight="regular" color="onSurfaceSubtle">
          {formatTime(message.createdAt)}
        </AppText>
      </View>
      {attachment && <AudioPlayer attachment={attachment} />}
      <VoicemailTranscript message={message} card={call} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, maxWidth: '100%', width: 316 },
  in: { alignSelf: 'flex-start' },
  out: { alignSelf: 'flex-end' },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.medium },
  titles: { flex: 1 },
});
