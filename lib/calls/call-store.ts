import { create } from 'zustand';

import type { CallResponse } from '@/lib/api/generated';

export type ActiveCall = {
  id: string;
  /** 'connecting' lasts until the server has accepted this device's offer or answer. */
  phase: 'connecting' | 'dialling' | 'connected' | 'ended';
  /** Shown until `details` has loaded. */
  name: string;
  details?: CallResponse;
  /** By the device's clock, which can differ from the server's. */
  connectedAt?: number;
  isMuted?: boolean;
  isOnHold?: boolean;
  isSpeakerOn?: boolean;
  isReconnecting?: boolean;
};

/** The last call that the user answered or dialled. It remains while its screen closes. */
export const useCallStore = create<{ call?: ActiveCall }>(() => ({}));

export function getActiveCall({ call } = useCallStore.getState()): ActiveCall | undefined {
  return call?.phase === 'ended' ? undefined : call;
}

export function useActiveCall(): ActiveCall | undefined {
  return useCallStore(getActiveCall);
}

export function findActiveCall(callId: string): ActiveCall | undefined {
  const call = getActiveCall();
  return call?.id === callId ? call : undefined;
}

/** Has no effect unless `callId` is the active call. */
export function updateActiveCall(callId: string, changes: Partial<ActiveCall>): void {
  const call = findActiveCall(callId);
  if (call) useCallStore.setState({ call: { ...call, ...changes } });
}
