import NetInfo from '@react-native-community/netinfo';
import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { combineStopFunctions } from '@/lib/async/stop-functions';
import { subscribeToAppState } from '@/lib/device/app-state';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

import { toApiError } from './api-error';
import { showErrorToast } from './error-messages';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The queries to refetch after the mutation succeeds. */
      invalidates?: QueryKey[];
      /** Suppresses the error toast, for a screen that shows the error itself. */
      isErrorHandled?: boolean;
    };
  }
}

const MAX_RETRY_COUNT = 1;

// With networkMode 'always', an offline request fails with 'network_error' instead of pausing.
export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && toApiError(error).isTransient,
    },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSuccess(_data, _variables, _context, mutation) {
      for (const queryKey of mutation.meta?.invalidates ?? []) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
    onError(error, _variables, _context, mutation) {
      if (!mutation.meta?.isErrorHandled) showErrorToast(error);
    },
  }),
});

subscribeToSessionEnd(() => queryClient.clear());

/** Refetch queries on reconnect and on return to the foreground. Returns the stop function. */
export function startQueryRefetching(): () => void {
  return combineStopFunctions([
    NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    subscribeToAppState((appState) => focusManager.setFocused(appState === 'active')),
  ]);
}
