import { AppState, type AppStateStatus } from 'react-native';

/** Returns the unsubscribe function. */
export function subscribeToAppState(listener: (appState: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Call `listener` on each return to the foreground. Returns the unsubscribe function. */
export function subscribeToForeground(listener: () => void): () => void {
  return subscribeToAppState((appState) => {
    if (appState === 'active') listener();
  });
}
