import { hasErrorCode } from '@/lib/api/api-error';
import { showErrorToast } from '@/lib/api/error-messages';
import { getCall, type CallResponse } from '@/lib/api/generated';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';
import { getSessionUser } from '@/lib/session/session-store';

import { endCall } from './call-controls';
import { findActiveCall, updateActiveCall } from './call-store';
import { findDeviceCall, finishCall, markCallConnected, type DeviceCall } from './device-calls';

const POLL_INTERVAL_MS = 2000;

export function isRingingUser(call: CallResponse): boolean {
  return call.ringingUserIds.some((userId) => userId === getSessionUser()?.id);
}

function reportResult({ endReason }: CallResponse): void {
  if (!endReason || endReason === 'cancelled' || endReason === 'completed') {
    showToast(i18n.t('calls.active.ended'), { type: 'info' });
  } else {
    showToast(i18n.t(`calls.results.${endReason}`), { type: 'error' });
  }
}

/** Update this device from `details`, which is the server's state of any call. */
export function applyCallDetails(details: CallResponse): void {
  const { id } = details;
  const call = findDeviceCall(id);
  if (!call || details.version < call.version) return;
  call.version = details.version;

  const phase = findActiveCall(id)?.phase;
  updateActiveCall(id, { details });
  if (!phase) {
    if (!isRingingUser(details)) finishCall(id, details.userId ? 'answeredElsewhere' : 'missed');
  } else if (details.endedAt) {
    finishCall(id, details.state === 'failed' ? 'failed' : 'ended');
    reportResult(details);
  } else if (phase === 'dialling' && details.state === 'answered') {
    markCallConnected(id, 'out');
  }
}

async function applyRemoteAnswer(call: DeviceCall, sdp: string): Promise<void> {
  call.isAwaitingRemoteSdp = false;
  try {
    await call.audio?.peerConnection.setRemoteDescription({ type: 'answer', sdp });
  } catch (error) {
    endCall(call.id, 'failed');
    showErrorToast(error);
  }
}

/** Fetch and apply the state of `callId`. After a transient failure, the next poll tries again. */
export async function refreshCall(callId: string): Promise<void> {
  try {
    const { data } = await getCall({ path: { call_id: callId } });
    applyCallDetails(data);
    const call = findDeviceCall(callId);
    if (call?.isAwaitingRemoteSdp && data.remoteSdp) await applyRemoteAnswer(call, data.remoteSdp);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) finishCall(callId, 'failed');
  }
}

/** Poll until `call` finishes: an app that a push has woken has no socket, or a dead one. */
export function startCallPolling(call: DeviceCall): void {
  const timer = setInterval(() => refreshCall(call.id), POLL_INTERVAL_MS);
  void call.finished.then(() => clearInterval(timer));
}
