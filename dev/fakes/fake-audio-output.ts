import type { AudioOutput } from '@/lib/device/audio-output';

/** Plays through an HTML audio element, because expo-video needs a visible view in a browser. */
export const fakeAudioOutput: AudioOutput = {
  openTrack(uri, listener) {
    const audio = new Audio(uri);
    const controller = new AbortController();
    const handlers = {
      timeupdate: () => listener.onProgress(audio.currentTime, audio.duration),
      play: () => listener.onPlayingChange(true),
      pause: () => listener.onPlayingChange(false),
      ended: listener.onEnd,
      error: listener.onError,
    };
    for (const [type, handler] of Object.entries(handlers)) {
      audio.addEventListener(type, handler, { signal: controller.signal });
    }

    return {
      // The error event reports a failure.
      play: () => void audio.play().catch(() => undefined),
      pause: () => audio.pause(),
      seekTo(positionSeconds) {
        audio.currentTime = positionSeconds;
      },
      release() {
        controller.abort();
        audio.pause();
      },
    };
  },
};
