import { showErrorToast } from '@/lib/api/error-messages';
import { declineCall, hangUpCall, sendCallTones } from '@/lib/api/generated';
import { createSerialQueue } from '@/lib/async/serial-queue';
import { getServices } from '@/lib/device/services';
import type { SystemEndReason } from '@/lib/device/system-call-screen';
import { setPlaybackSuspended } from '@/lib/files/playback';

import { findActiveCall, updateActiveCall, useCallStore, type ActiveCall } from './call-store';
import { findDeviceCall, finishCall, listDeviceCallIds, type DeviceCall } from './device-calls';

const enqueueToneRequest = createSerialQueue();

/** A failure is ignored: the server ends a call without audio, and a reconnect repeats the request. */
export function requestHangUp(callId: string): void {
  void hangUpCall({ path: { call_id: callId }, throwOnError: false });
}

/** Hang up `callId`, or decline it if the server has not accepted an answer. */
export function endCall(callId: string, reason: SystemEndReason = 'ended'): void {
  const phase = findActiveCall(callId)?.phase ?? 'ringing';
  const isTest = findDeviceCall(callId)?.isTest;
  finishCall(callId, reason);
  if (isTest) return;
  if (phase === 'ringing' || phase === 'connecting') {
    void declineCall({ path: { call_id: callId }, throwOnError: false });
  }
  if (phase !== 'ringing') requestHangUp(callId);
}

/** Make `call` the active one, and end the device's other calls. */
export function activateCall({ id, name }: DeviceCall): void {
  for (const callId of listDeviceCallIds()) {
    if (callId !== id) endCall(callId);
  }
  setPlaybackSuspended(true);
  useCallStore.setState({ call: { id, name, phase: 'connecting' } });
}

/** Store `changes`, and enable the microphone unless the call is muted or on hold. */
export function updateMicrophone(
  callId: string,
  changes: Pick<ActiveCall, 'isMuted' | 'isOnHold'> = {},
): void {
  updateActiveCall(callId, changes);
  const call = findActiveCall(callId);
  for (const track of findDeviceCall(callId)?.audio?.microphoneTracks ?? []) {
    track.enabled = !call?.isMuted && !call?.isOnHold;
  }
}

export function setMuted(callId: string, isMuted: boolean): void {
  updateMicrophone(callId, { isMuted });
  getServices().systemCallScreen.setMuted(callId, isMuted);
}

export function setSpeakerOn(callId: string, isSpeakerOn: boolean): void {
  getServices()
    .systemCallScreen.setSpeakerOn(callId, isSpeakerOn)
    .then(() => updateActiveCall(callId, { isSpeakerOn }), showErrorToast);
}

/** Requests are sequential, so that tones arrive in the order in which they were pressed. */
export function sendTones(callId: string, tones: string): void {
  enqueueToneRequest(async () => {
    await sendCallTones({ path: { call_id: callId }, body: { tones } });
  }).catch(showErrorToast);
}
