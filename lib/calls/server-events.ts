import { AppState } from 'react-native';

import { listActiveCalls, type CallResponse } from '@/lib/api/generated';
import {
  getCallCountsQueryKey,
  getCallSettingsQueryKey,
  listCallsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { combineStopFunctions } from '@/lib/async/stop-functions';
import { useConnectionStore } from '@/lib/realtime/connection-store';
import { subscribeToEvent } from '@/lib/realtime/events';
import { invalidateOnEvents } from '@/lib/realtime/query-invalidation';

import { requestHangUp } from './call-controls';
import { applyCallDetails, isRingingUser, refreshCall } from './call-sync';
import { findDeviceCall } from './device-calls';
import { requestCallPermission } from './permissions';
import { ringForCall, ringForTest } from './ringing';

/** Events before sync.ready are replayed, and can be days old. */
function isEventLive(): boolean {
  return useConnectionStore.getState().status === 'online';
}

function handleRinging({ data: call }: { data: CallResponse }): void {
  if (!isEventLive()) return;
  ringForCall(call);
  if (AppState.currentState === 'active') void requestCallPermission();
}

function handleUpdate({ data: call }: { data: CallResponse }): void {
  applyCallDetails(call);
  if (call.hasRemoteSdp && findDeviceCall(call.id)?.isAwaitingRemoteSdp) void refreshCall(call.id);
}

/** Ring for calls that began while disconnected, and hang up any whose audio this device lost. */
async function reconcileLiveCalls(): Promise<void> {
  const { data } = await listActiveCalls({ throwOnError: false });
  for (const call of data?.items ?? []) {
    if (isRingingUser(call)) ringForCall(call);
    else if (!findDeviceCall(call.id)) requestHangUp(call.id);
  }
}

/** Apply the socket's call events for the signed-in member. Returns the stop function. */
export function startCallEvents(): () => void {
  return combineStopFunctions([
    subscribeToEvent('call.ringing', handleRinging),
    subscribeToEvent('call.test', ({ data }) => isEventLive() && ringForTest(data.callId)),
    subscribeToEvent('call.updated', handleUpdate),
    subscribeToEvent('call.ended', handleUpdate),
    subscribeToEvent('sync.ready', reconcileLiveCalls),
    invalidateOnEvents(['call.ended', 'call.updated', 'call.seen'], listCallsQueryKey()),
    invalidateOnEvents(['call.ended', 'call.seen'], getCallCountsQueryKey()),
    invalidateOnEvents(['telephony.updated'], getCallSettingsQueryKey()),
  ]);
}
