import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StateView } from '@/components/ui/state-view';
import { stopAudio } from '@/lib/files/playback';

type VideoPlayerProps = { uri: string };

export function VideoPlayer({ uri }: VideoPlayerProps) {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);
  const statusChange = useEvent(player, 'statusChange');

  useEffect(() => {
    stopAudio();
    player.play();
  }, [player]);

  if (statusChange?.status === 'error') {
    return <StateView icon="video-off-outline" tone="error" title={t('files.playbackFailed')} />;
  }
  return <VideoView player={player} contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { height: '100%', width: '100%' },
});
