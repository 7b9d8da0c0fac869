type AudioListener = {
  onProgress: (positionSeconds: number, durationSeconds: number) => void;
  /** Also reports a pause by the system, as when the app enters the background. */
  onPlayingChange: (isPlaying: boolean) => void;
  onEnd: () => void;
  onError: () => void;
};

export interface AudioTrack {
  play(): void;
  pause(): void;
  seekTo(positionSeconds: number): void;
  release(): void;
}

export interface AudioOutput {
  openTrack(uri: string, listener: AudioListener): AudioTrack;
}
