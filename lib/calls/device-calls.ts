import { getServices } from '@/lib/device/services';
import type { SystemEndReason } from '@/lib/device/system-call-screen';
import type { AudioConnection } from '@/lib/device/web-rtc';
import { setPlaybackSuspended } from '@/lib/files/playback';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

import { findActiveCall, updateActiveCall, useCallStore } from './call-store';

/** A call that rings or is in progress on this device. Several can ring, but one is active. */
export type DeviceCall = {
  id: string;
  name: string;
  /** A ring test, of which the server has no record. */
  isTest: boolean;
  /** The version of the newest server state that has been applied. */
  version: number;
  audio?: AudioConnection;
  isAwaitingRemoteSdp?: boolean;
  finished: Promise<void>;
  resolveFinished: () => void;
};

const deviceCalls = new Map<string, DeviceCall>();
/** Keeps a late push or event from making a call ring again. */
const finishedCallIds = new Set<string>();

export function addDeviceCall(id: string, { name = '', isTest = false } = {}): DeviceCall {
  let resolveFinished = () => {};
  const finished = new Promise<void>((resolve) => (resolveFinished = resolve));
  const call = { id, name, isTest, version: 0, finished, resolveFinished };
  deviceCalls.set(id, call);
  return call;
}

export function findDeviceCall(callId: string): DeviceCall | undefined {
  return deviceCalls.get(callId);
}

export function listDeviceCallIds(): string[] {
  return [...deviceCalls.keys()];
}

export function isCallFinished(callId: string): boolean {
  return finishedCallIds.has(callId);
}

export function isCallKnown(callId: string): boolean {
  return deviceCalls.has(callId) || isCallFinished(callId);
}

export function markCallConnected(callId: string, direction: 'in' | 'out'): void {
  updateActiveCall(callId, { phase: 'connected', connectedAt: Date.now() });
  getServices().systemCallScreen.reportConnected(callId, direction);
}

/** Remove `callId` from this device, without a request to the server. */
export function finishCall(callId: string, reason: SystemEndReason): void {
  finishedCallIds.add(callId);
  deviceCalls.get(callId)?.resolveFinished();
  deviceCalls.delete(callId);
  getServices().systemCallScreen.endCall(callId, reason);
  if (findActiveCall(callId)) setPlaybackSuspended(false);
  updateActiveCall(callId, { phase: 'ended' });
}

subscribeToSessionEnd(() => {
  listDeviceCallIds().forEach((callId) => finishCall(callId, 'ended'));
  useCallStore.setState({ call: undefined });
});
