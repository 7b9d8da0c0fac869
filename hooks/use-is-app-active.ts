import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsAppActive(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return appState !== 'background' && appState !== 'inactive';
}
