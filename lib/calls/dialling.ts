import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';

import { hasErrorCode, toApiError } from '@/lib/api/api-error';
import { showErrorToast } from '@/lib/api/error-messages';
import { startCall, type StartCallRequest } from '@/lib/api/generated';
import { getServices } from '@/lib/device/services';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';

import { openCallAudio } from './call-audio';
import { activateCall, requestHangUp } from './call-controls';
import { getCallParty } from './call-labels';
import { getActiveCall, updateActiveCall } from './call-store';
import { refreshCall, startCallPolling } from './call-sync';
import { addDeviceCall, finishCall, isCallFinished, type DeviceCall } from './device-calls';
import { createOfferSdp } from './negotiation';
import { requestCallPermission } from './permissions';

/** Recognised without a connection. The server knows the other numbers of each country. */
const EMERGENCY_NUMBERS = ['112', '911', '999'];

type CallDestination = Omit<StartCallRequest, 'id' | 'sdp'>;

export function isEmergencyNumber(phoneNumber: string): boolean {
  return EMERGENCY_NUMBERS.includes(phoneNumber);
}

function openSystemDialler(phoneNumber: string): void {
  openURL(`tel:${phoneNumber}`).catch(() =>
    showToast(i18n.t('errors.emergency_number'), { type: 'error' }),
  );
}

async function sendOffer(call: DeviceCall, destination: CallDestination): Promise<void> {
  const sdp = await createOfferSdp(await openCallAudio(call));
  if (isCallFinished(call.id)) return;
  const { data: details } = await startCall({ body: { ...destination, id: call.id, sdp } });
  if (isCallFinished(call.id)) return requestHangUp(call.id);

  // Only now, because Android would route an emergency number to the SIM without confirmation.
  getServices().systemCallScreen.showOutgoingCall(getCallParty(details));
  updateActiveCall(call.id, { phase: 'dialling', details });
  call.isAwaitingRemoteSdp = true;
  startCallPolling(call);
  await refreshCall(call.id);
}

/** Call `destination` and report any failure to the user. `name` is shown while it connects. */
export async function startOutgoingCall(destination: CallDestination, name: string): Promise<void> {
  const phoneNumber = destination.phoneNumber ?? '';
  if (isEmergencyNumber(phoneNumber)) return openSystemDialler(phoneNumber);
  if (!(await requestCallPermission())) return;
  if (getActiveCall()) return showToast(i18n.t('errors.already_in_call'), { type: 'info' });

  const call = addDeviceCall(randomUUID(), { name });
  activateCall(call);
  try {
    await sendOffer(call, destination);
  } catch (error) {
    // Without a response, the server may have started the call.
    if (toApiError(error).isTransient) requestHangUp(call.id);
    if (isCallFinished(call.id)) return;
    finishCall(call.id, 'failed');
    if (hasErrorCode(error, 'emergency_number')) openSystemDialler(phoneNumber);
    else showErrorToast(error);
  }
}
