import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import type { StoreApi } from 'zustand';

import { createCoalescedTask } from '@/lib/async/coalesced-task';
import { createSerialQueue } from '@/lib/async/serial-queue';
import { subscribeToAppState } from '@/lib/device/app-state';
import { getMemberKey } from '@/lib/session/member-scope';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

import { startSyncGeneration, useSyncStore } from './sync-store';

const CHECKPOINT_KEY = 'crewline.cache.checkpoint';
const SAVE_DELAY_MS = 500;

type Cache = { key: string; serialize: () => string; restore: (json?: string | null) => void };
type Checkpoint = { scope?: string; lastEventId?: number; syncedAt?: number };

const caches: Cache[] = [];
const modifiedCaches = new Set<Cache>();
const enqueueTask = createSerialQueue();
let saveTask: ReturnType<typeof createCoalescedTask> | undefined;

/**
 * Persist a store of server data, and clear it on sign-out. `getSnapshot` bounds its size. Call
 * this at module scope, so that it precedes restoreCaches.
 */
export function registerCache<State>(
  name: string,
  store: StoreApi<State>,
  getSnapshot: (state: State) => State = (state) => state,
): void {
  const cache: Cache = {
    key: `crewline.cache.${name}`,
    serialize: () => JSON.stringify(getSnapshot(store.getState())),
    restore: (json) => store.setState(json ? JSON.parse(json) : store.getInitialState(), true),
  };
  caches.push(cache);
  store.subscribe(() => {
    modifiedCaches.add(cache);
    saveTask?.schedule();
  });
}

/** The stored caches are valid only for the same member and the same version's API types. */
function getCacheScope(): string {
  return `${getMemberKey()}/${Constants.expoConfig?.version}`;
}

function enqueueWrite(writeToStorage: () => Promise<void>): Promise<void> {
  // After a failed write the stored state is unknown, so the next save writes every cache.
  return enqueueTask(() =>
    writeToStorage().catch(() => caches.forEach((cache) => modifiedCaches.add(cache))),
  );
}

/** Write the caches before the checkpoint, so that the stored lastEventId is never ahead of them. */
export function saveCaches(): Promise<void> {
  return enqueueWrite(async () => {
    const { lastEventId, syncedAt } = useSyncStore.getState();
    const checkpoint: Checkpoint = { scope: getCacheScope(), lastEventId, syncedAt };
    const entries = [...modifiedCaches].map((cache): [string, string] => [
      cache.key,
      cache.serialize(),
    ]);
    modifiedCaches.clear();
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
    await AsyncStorage.setItem(CHECKPOINT_KEY, JSON.stringify(checkpoint));
  });
}

function clearCaches(): Promise<void> {
  caches.forEach((cache) => cache.restore());
  startSyncGeneration();
  const keys = [CHECKPOINT_KEY, ...caches.map((cache) => cache.key)];
  return enqueueWrite(() => AsyncStorage.multiRemove(keys));
}

/** Load the signed-in member's caches. Unreadable caches are discarded and fetched again. */
export async function restoreCaches(): Promise<void> {
  try {
    const checkpointJson = await AsyncStorage.getItem(CHECKPOINT_KEY);
    const { scope, ...syncState }: Checkpoint = JSON.parse(checkpointJson ?? '{}');
    if (scope !== getCacheScope()) return await clearCaches();
    const jsonByKey = new Map(await AsyncStorage.multiGet(caches.map((cache) => cache.key)));
    caches.forEach((cache) => cache.restore(jsonByKey.get(cache.key)));
    useSyncStore.setState(syncState);
  } catch {
    await clearCaches();
  }
}

/** Save shortly after each change and on leaving the foreground. Returns the stop function. */
export function startCacheSaving(): () => void {
  saveTask = createCoalescedTask(saveCaches, SAVE_DELAY_MS);
  const unsubscribeFromSync = useSyncStore.subscribe(saveTask.schedule);
  const unsubscribeFromAppState = subscribeToAppState((appState) => {
    if (appState !== 'active') void saveCaches();
  });
  return () => {
    saveTask?.cancel();
    saveTask = undefined;
    unsubscribeFromSync();
    unsubscribeFromAppState();
  };
}

subscribeToSessionEnd(() => void clearCaches());
