import { useEffect } from 'react';

import { stopAudio, usePlaybackStore } from '@/lib/files/playback';

/** `audio` is defined while `attachmentId` is in the player. Playback stops on unmount. */
export function useAudioPlayback(attachmentId: string | undefined) {
  const audio = usePlaybackStore((state) =>
    state.audio?.attachmentId === attachmentId ? state.audio : undefined,
  );
  const isSuspended = usePlaybackStore((state) => state.isSuspended);

  useEffect(() => {
    if (attachmentId) return () => stopAudio(attachmentId);
  }, [attachmentId]);

  return { audio, isSuspended };
}
