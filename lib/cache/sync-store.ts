import { create } from 'zustand';

type SyncState = {
  /** The id of the last event that the caches include. */
  lastEventId?: number;
  /** When the last socket frame arrived, in milliseconds since the epoch. */
  syncedAt?: number;
  /** Increments when events were missed. Data fetched in an earlier generation may be outdated. */
  generation: number;
};

export const useSyncStore = create<SyncState>(() => ({ generation: 0 }));

export function getSyncGeneration(): number {
  return useSyncStore.getState().generation;
}

export function startSyncGeneration(): void {
  useSyncStore.setState({ generation: getSyncGeneration() + 1 }, true);
}
