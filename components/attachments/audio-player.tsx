import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';
import { useAudioPlayback } from '@/hooks/use-audio-playback';
import type { AttachmentResponse } from '@/lib/api/generated';
import { seekAudio, toggleAudio } from '@/lib/files/playback';
import { formatDuration } from '@/lib/format/dates';

import { AudioProgress } from './audio-progress';

type AudioPlayerProps = {
  attachment: Pick<AttachmentResponse, 'id' | 'filename' | 'durationSeconds'>;
};

/** Plays an audio attachment. Its colours need a `surface` background. */
export function AudioPlayer({ attachment }: AudioPlayerProps) {
  const { t } = useTranslation();
  const { id } = attachment;
  const { audio, isSuspended } = useAudioPlayback(id);
  const displayedSeconds = audio?.track ? audio.positionSeconds : attachment.durationSeconds;

  return (
    <View style={styles.player}>
      <IconButton
        icon={audio?.isPlaying ? 'pause' : 'play'}
        fill="primary"
        accessibilityLabel={t(audio?.isPlaying ? 'files.pause' : 'files.play')}
        isLoading={audio && !audio.track}
        isDisabled={isSuspended}
        onPress={() => toggleAudio(attachment)}
      />
      <AudioProgress
        ratio={audio?.durationSeconds ? audio.positionSeconds / audio.durationSeconds : 0}
        onSeek={(ratio) => seekAudio(id, ratio)}
      />
      {displayedSeconds !== null && (
        <AppText variant="labelMedium" color="onSurfaceSubtle" isTabular>
          {formatDuration(displayedSeconds)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { alignItems: 'center', flexDirection: 'row', flexGrow: 1, gap: spacing.regular },
});
