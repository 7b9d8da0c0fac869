import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useColleagueName } from '@/hooks/use-colleague-name';
import type { CallResponse } from '@/lib/api/generated';
import { formatCallerName, formatCallLength, getCallOutcome } from '@/lib/calls/call-labels';
import { useBusinessNumber } from '@/lib/directory/directory-store';
import { formatNumberName } from '@/lib/directory/display-names';
import { formatTime } from '@/lib/format/dates';

import { CallButton } from '../call-button';
import { VoicemailPreview } from './voicemail-preview';

export const CALL_ROW_INSET = 64;

type CallRowProps = { call: CallResponse };

export const CallRow = memo(function CallRow({ call }: CallRowProps) {
  const { contact, conversationId, numberId, isUnseen } = call;
  const navigation = useNavigation();
  const number = useBusinessNumber(numberId);
  const colleagueName = useColleagueName(call.userId);
  const { title, icon } = getCallOutcome(call);
  const isAnswered = call.state === 'answered';
  const details = isAnswered
    ? [colleagueName, formatCallLength(call.durationSec)]
    : [title, number && formatNumberName(number)];

  return (
    <View testID="call-row">
      <View style={styles.row}>
        <Touchable
          onPress={() => navigation.navigate('Conversation', { conversationId })}
          style={styles.summary}
        >
          <Avatar personId={contact.id} name={contact.name} />
          <View style={styles.texts}>
            <AppText
              variant="titleMedium"
              weight={isUnseen ? 'bold' : 'semibold'}
              color={isUnseen ? 'error' : 'onSurface'}
              numberOfLines={1}
            >
              {formatCallerName(contact)}
            </AppText>
            <View style={styles.details}>
              <Icon
                name={icon}
                size={14}
                color={isUnseen ? 'error' : 'onSurfaceSubtle'}
                accessibilityLabel={isAnswered ? title : undefined}
              />
              <AppText
                variant="labelMedium"
                color="onSurfaceSubtle"
                numberOfLines={1}
                style={styles.texts}
              >
                {details.filter(Boolean).join(' · ')}
              </AppText>
            </View>
          </View>
          <AppText variant="labelMedium" color="onSurfaceSubtle" isTabular>
            {formatTime(call.startedAt)}
          </AppText>
        </Touchable>
        <CallButton
          key={call.id}
          conversationId={conversationId}
          numberId={numberId}
          contact={contact}
        />
      </View>
      {call.state === 'voicemail' && <VoicemailPreview call={call} style={styles.voicemail} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.xsmall },
  summary: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.medium,
    padding: spacing.medium,
    paddingRight: spacing.xsmall,
  },
  texts: { flex: 1, gap: spacing.xxsmall },
  details: { alignItems: 'center', flexDirection: 'row', gap: spacing.xsmall },
  voicemail: { margin: spacing.medium, marginLeft: CALL_ROW_INSET, marginTop: -spacing.xsmall },
});
