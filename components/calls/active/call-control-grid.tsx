import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { setMuted, setSpeakerOn } from '@/lib/calls/call-controls';
import type { ActiveCall } from '@/lib/calls/call-store';

import { KEY_COLUMN_WIDTH, RoundButton } from '../round-button';

type CallControlGridProps = { call: ActiveCall; onShowKeypad: () => void };

export function CallControlGrid({ call, onShowKeypad }: CallControlGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, phase, isMuted = false, isSpeakerOn = false } = call;
  const conversationId = call.details?.conversationId ?? '';

  return (
    <View style={styles.grid}>
      <RoundButton
        icon="microphone-off"
        label={t('calls.active.mute')}
        isOn={isMuted}
        onPress={() => setMuted(id, !isMuted)}
      />
      <RoundButton
        icon="dialpad"
        label={t('calls.keypad.open')}
        isDisabled={phase !== 'connected'}
        onPress={onShowKeypad}
      />
      <RoundButton
        icon="volume-high"
        label={t('calls.active.speaker')}
        isOn={isSpeakerOn}
        isDisabled={phase === 'connecting'}
        onPress={() => setSpeakerOn(id, !isSpeakerOn)}
      />
      <RoundButton
        icon="message-text-outline"
        label={t('calls.active.thread')}
        isDisabled={!conversationId}
        onPress={() => navigation.navigate('Conversation', { conversationId })}
      />
      <RoundButton
        icon="note-edit-outline"
        label={t('calls.active.addNote')}
        isDisabled={!conversationId}
        onPress={() =>
          navigation.navigate('Conversation', { conversationId, composerMode: 'note' })
        }
      />
      <RoundButton
        icon="calendar-plus"
        label={t('calls.active.callback')}
        isDisabled={!conversationId}
        onPress={() => navigation.navigate('CallbackEditor', { conversationId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.large,
    width: 3 * KEY_COLUMN_WIDTH,
  },
});
