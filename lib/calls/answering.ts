import { ApiError, hasErrorCode, toApiError } from '@/lib/api/api-error';
import { showErrorToast } from '@/lib/api/error-messages';
import { answerCall, getCall } from '@/lib/api/generated';
import { getServices } from '@/lib/device/services';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';

import { openCallAudio } from './call-audio';
import { activateCall, endCall, requestHangUp } from './call-controls';
import { findActiveCall } from './call-store';
import { applyCallDetails, startCallPolling } from './call-sync';
import {
  addDeviceCall,
  findDeviceCall,
  finishCall,
  isCallFinished,
  isCallKnown,
  markCallConnected,
  type DeviceCall,
} from './device-calls';
import { createAnswerSdp } from './negotiation';
import { explainMissingPermission } from './permissions';

const RETRY_DELAY_MS = 500;
const MAX_RETRY_COUNT = 3;

/** The first requests of a phone that has just woken up can fail while its network reconnects. */
async function retryRequest<Result>(
  sendRequest: () => Promise<Result>,
  retryCount = 0,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!toApiError(error).isTransient || retryCount === MAX_RETRY_COUNT) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return retryRequest(sendRequest, retryCount + 1);
  }
}

async function fetchOfferSdp(callId: string): Promise<string> {
  const { data } = await retryRequest(() => getCall({ path: { call_id: callId } }));
  applyCallDetails(data);
  if (data.remoteSdp) return data.remoteSdp;
  const code = data.state === 'answered' ? 'call_already_answered' : 'call_ended';
  throw new ApiError(code, `callId=${callId} has no offer in state=${data.state}`);
}

async function sendAnswer(call: DeviceCall): Promise<void> {
  const [offerSdp, peerConnection] = await Promise.all([
    fetchOfferSdp(call.id),
    openCallAudio(call),
  ]);
  const sdp = await createAnswerSdp(peerConnection, offerSdp);
  if (isCallFinished(call.id)) return;
  const { data } = await retryRequest(() =>
    answerCall({ path: { call_id: call.id }, body: { sdp } }),
  );
  if (isCallFinished(call.id)) return requestHangUp(call.id);
  markCallConnected(call.id, 'in');
  applyCallDetails(data);
}

/** Connect `callId`, which the user has answered on the system call screen. */
export async function answerIncomingCall(callId: string): Promise<void> {
  // On a cold start, the answer can be reported before the push that caused the ring.
  if (!isCallKnown(callId)) startCallPolling(addDeviceCall(callId));
  const call = findDeviceCall(callId);
  if (!call) return finishCall(callId, 'ended');
  if (findActiveCall(callId)) return;

  getServices().systemCallScreen.bringAppToForeground();
  if (call.isTest) {
    finishCall(callId, 'ended');
    return showToast(i18n.t('calls.test.passed'));
  }

  activateCall(call);
  try {
    await sendAnswer(call);
  } catch (error) {
    if (isCallFinished(callId)) return;
    if (hasErrorCode(error, 'call_already_answered')) finishCall(callId, 'answeredElsewhere');
    else endCall(callId, 'failed');
    if (!(await explainMissingPermission())) showErrorToast(error);
  }
}
