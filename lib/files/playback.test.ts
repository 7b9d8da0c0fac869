import { getServices } from '@/lib/device/services';

import { setPlaybackSuspended, toggleAudio, usePlaybackStore } from './playback';

const listTracks = () => getServices().audioOutput.openTrack.mock.results.map(({ value }) => value);

beforeEach(() => usePlaybackStore.setState({ isSuspended: false }, true));

test('a second press pauses', async () => {
  await toggleAudio({ id: 'first' });

  await toggleAudio({ id: 'first' });

  expect(usePlaybackStore.getState().audio.isPlaying).toBe(false);
});

test('playing another file releases the first player', async () => {
  await toggleAudio({ id: 'first' });

  await toggleAudio({ id: 'second' });

  expect(listTracks()[0].release).toHaveBeenCalled();
});

test('suspension releases the player', async () => {
  await toggleAudio({ id: 'first' });

  setPlaybackSuspended(true);

  expect(listTracks()[0].release).toHaveBeenCalled();
});

test('a download that ends during suspension opens no player', async () => {
  const pendingPlayback = toggleAudio({ id: 'first' });

  setPlaybackSuspended(true);
  await pendingPlayback;

  expect(listTracks()).toEqual([]);
});
