import { create } from 'zustand';

import type { AudioTrack } from '@/lib/device/audio-output';
import { getServices } from '@/lib/device/services';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';

import { getAttachmentUri, type AttachmentReference } from './downloads';

type AudioState = {
  attachmentId: string;
  /** Undefined while the file is downloading. */
  track?: AudioTrack;
  isPlaying: boolean;
  positionSeconds: number;
  durationSeconds: number;
};

/** One audio file plays at a time. While `isSuspended` is true, no audio or video player exists. */
export const usePlaybackStore = create<{ audio?: AudioState; isSuspended: boolean }>(() => ({
  isSuspended: false,
}));

function findAudio(attachmentId: string): AudioState | undefined {
  const { audio } = usePlaybackStore.getState();
  return audio?.attachmentId === attachmentId ? audio : undefined;
}

function updateAudio(changes: Partial<AudioState>): void {
  usePlaybackStore.setState(({ audio }) => ({ audio: audio && { ...audio, ...changes } }));
}

/** Release the player, unless `attachmentId` is given and another file is playing. */
export function stopAudio(attachmentId?: string): void {
  const audio = attachmentId ? findAudio(attachmentId) : usePlaybackStore.getState().audio;
  if (!audio) return;
  audio.track?.release();
  usePlaybackStore.setState({ audio: undefined });
}

/** Suspend playback during a call: on iOS, a player's audio session disables the microphone. */
export function setPlaybackSuspended(isSuspended: boolean): void {
  if (isSuspended) stopAudio();
  usePlaybackStore.setState({ isSuspended });
}

async function startAudio(attachment: AttachmentReference): Promise<void> {
  const attachmentId = attachment.id;
  function reportFailure() {
    stopAudio(attachmentId);
    showToast(i18n.t('files.playbackFailed'), { type: 'error' });
  }

  stopAudio();
  const audio = { attachmentId, isPlaying: false, positionSeconds: 0, durationSeconds: 0 };
  usePlaybackStore.setState({ audio });
  const uri = await getAttachmentUri(attachment).catch(reportFailure);
  if (!uri || usePlaybackStore.getState().audio !== audio) return;

  const track = getServices().audioOutput.openTrack(uri, {
    onProgress: (positionSeconds, durationSeconds) =>
      updateAudio({ positionSeconds, durationSeconds }),
    onPlayingChange: (isPlaying) => updateAudio({ isPlaying }),
    onEnd: () => stopAudio(attachmentId),
    onError: reportFailure,
  });
  updateAudio({ track });
  track.play();
}

export async function toggleAudio(attachment: AttachmentReference): Promise<void> {
  if (usePlaybackStore.getState().isSuspended) return;
  const audio = findAudio(attachment.id);
  if (!audio) await startAudio(attachment);
  else if (audio.isPlaying) audio.track?.pause();
  else audio.track?.play();
}

/** Move to `ratio` (0 to 1) of the duration, if `attachmentId` is loaded. */
export function seekAudio(attachmentId: string, ratio: number): void {
  const audio = findAudio(attachmentId);
  audio?.track?.seekTo(Math.min(Math.max(ratio, 0), 1) * audio.durationSeconds);
}
