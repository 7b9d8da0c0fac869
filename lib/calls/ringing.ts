import { z } from 'zod/v3';

import { toApiError } from '@/lib/api/api-error';
import { getCall, type CallResponse } from '@/lib/api/generated';
import type { CallPush } from '@/lib/device/push-gateway';
import { getServices } from '@/lib/device/services';
import type { CallParty } from '@/lib/device/system-call-screen';
import { i18n } from '@/lib/i18n';
import { getMemberKey } from '@/lib/session/member-scope';

import { getCallParty } from './call-labels';
import { findActiveCall } from './call-store';
import { isRingingUser, refreshCall, startCallPolling } from './call-sync';
import {
  addDeviceCall,
  findDeviceCall,
  finishCall,
  isCallFinished,
  isCallKnown,
} from './device-calls';

/** Applies if the server is unreachable. The server itself stops the ring after 25 seconds. */
const RING_TIMEOUT_MS = 30_000;
const PUSH_CHECK_TIMEOUT_MS = 2000;

const pushSchema = z.object({
  type: z.enum(['call.ringing', 'call.test']),
  callId: z.string(),
  callerName: z.string(),
  handle: z.string(),
});

function startRinging(party: CallParty, { isTest = false, isDisplayed = false } = {}): void {
  const { callId, name } = party;
  if (isCallKnown(callId)) return;
  const call = addDeviceCall(callId, { name, isTest });
  if (!isDisplayed) getServices().systemCallScreen.showIncomingCall(party);
  if (!isTest) startCallPolling(call);

  const timer = setTimeout(() => {
    if (!findActiveCall(callId)) finishCall(callId, 'missed');
  }, RING_TIMEOUT_MS);
  void call.finished.then(() => clearTimeout(timer));
}

export function ringForCall(call: CallResponse): void {
  if (isRingingUser(call)) startRinging(getCallParty(call));
}

export function ringForTest(callId: string): void {
  const name = i18n.t('calls.test.caller');
  startRinging({ callId, name, handle: name }, { isTest: true });
}

/** Returns true if the server does not respond in time, so that a slow network loses no call. */
async function checkIsRinging(callId: string): Promise<boolean> {
  try {
    const { data } = await getCall({ path: { call_id: callId }, timeout: PUSH_CHECK_TIMEOUT_MS });
    return isRingingUser(data);
  } catch (error) {
    return toApiError(error).isTransient;
  }
}

/** Ring if `payload` announces a live call. Resolves when that call has finished on this device. */
export async function handleCallPush({ payload, isDisplayed }: CallPush): Promise<void> {
  const { data: push } = pushSchema.safeParse(payload);
  if (!push) return;
  const { callId, callerName: name, handle } = push;
  const isTest = push.type === 'call.test';

  if (!getMemberKey() || isCallFinished(callId)) {
    if (isDisplayed) finishCall(callId, 'ended');
    return;
  }
  if (isDisplayed || isTest || (await checkIsRinging(callId))) {
    startRinging({ callId, name, handle }, { isTest, isDisplayed });
  }
  if (isDisplayed && !isTest) await refreshCall(callId);
  await findDeviceCall(callId)?.finished;
}
