import { createVideoPlayer } from 'expo-video';

import type { AudioOutput } from './audio-output';

const PROGRESS_INTERVAL_SECONDS = 0.25;

export const phoneAudioOutput: AudioOutput = {
  openTrack(uri, listener) {
    const player = createVideoPlayer(uri);
    player.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
    const subscriptions = [
      player.addListener('timeUpdate', ({ currentTime }) =>
        listener.onProgress(currentTime, player.duration),
      ),
      player.addListener('playingChange', ({ isPlaying }) => listener.onPlayingChange(isPlaying)),
      player.addListener('playToEnd', listener.onEnd),
      player.addListener('statusChange', ({ status }) => status === 'error' && listener.onError()),
    ];

    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo(positionSeconds) {
        player.currentTime = positionSeconds;
      },
      release() {
        subscriptions.forEach((subscription) => subscription.remove());
        player.pause();
        player.release();
      },
    };
  },
};
