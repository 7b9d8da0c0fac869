import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useAudioPlayback } from '@/hooks/use-audio-playback';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { markCallsSeen, type CallResponse } from '@/lib/api/generated';
import { toggleAudio } from '@/lib/files/playback';
import { formatDuration } from '@/lib/format/dates';

import { useVoicemailText } from '../use-voicemail-text';

type VoicemailPreviewProps = { call: CallResponse; style?: StyleProp<ViewStyle> };

/** The summary of a voicemail, which plays the recording when it is pressed. */
export function VoicemailPreview({ call, style }: VoicemailPreviewProps) {
  const { t } = useTranslation();
  const { background: backgroundColor, outlineVariant: borderColor } = useColorTokens();
  const text = useVoicemailText(call.message);
  const recording = call.message?.attachment;
  const { audio, isSuspended } = useAudioPlayback(recording?.id);

  if (!recording) return null;
  return (
    <Touchable
      disabled={isSuspended}
      onPress={() => {
        void toggleAudio(recording);
        if (call.isUnseen)
          void markCallsSeen({ body: { callIds: [call.id] }, throwOnError: false });
      }}
      style={[styles.preview, { backgroundColor, borderColor }, style]}
    >
      <Icon
        name={audio?.isPlaying ? 'pause-circle' : 'play-circle'}
        size={30}
        color={isSuspended ? 'outline' : 'accent'}
        accessibilityLabel={t(audio?.isPlaying ? 'files.pause' : 'files.play')}
      />
      <AppText variant="labelMedium" color="onSurfaceVariant" numberOfLines={2} style={styles.text}>
        {text || t('calls.voicemail.listen')}
      </AppText>
      <AppText variant="labelMedium" color="onSurfaceSubtle" isTabular>
        {formatDuration(audio?.positionSeconds ?? recording.durationSeconds ?? call.durationSec)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.small,
    padding: spacing.small,
  },
  text: { flex: 1 },
});
