import { create } from 'zustand';

/** 'connecting' is the grace period after start-up or a disconnect, in which no banner shows. */
type ConnectionStatus = 'connecting' | 'online' | 'offline';

export const useConnectionStore = create<{ status: ConnectionStatus }>(() => ({
  status: 'connecting',
}));

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.status === 'offline');
}
