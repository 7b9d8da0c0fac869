import { queryClient } from '@/lib/api/query-client';
import { getServices } from '@/lib/device/services';
import { subscribeToEvent } from '@/lib/realtime/events';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

export const pushPermissionQuery = {
  queryKey: ['push-permission'],
  queryFn: () => getServices().pushGateway.getPermission(),
};

export async function requestPushPermission(): Promise<void> {
  const permission = await getServices().pushGateway.requestPermission();
  queryClient.setQueryData(pushPermissionQuery.queryKey, permission);
}

/** Register this device for the signed-in member's pushes. Returns the stop function. */
export function startPushRegistration(): () => void {
  const { pushGateway } = getServices();
  const registeredTokens = new Set<string>();

  function subscribeToTokens() {
    return pushGateway.onToken((token, kind) => {
      if (registeredTokens.has(token)) return;
      registeredTokens.add(token);
      pushGateway.register(token, kind).catch(() => registeredTokens.delete(token));
    });
  }

  void requestPushPermission();
  let unsubscribeFromTokens = subscribeToTokens();
  // A new subscription reads the token again, which retries a failed registration.
  const unsubscribeFromSocket = subscribeToEvent('sync.ready', () => {
    unsubscribeFromTokens();
    unsubscribeFromTokens = subscribeToTokens();
  });
  return () => {
    unsubscribeFromSocket();
    unsubscribeFromTokens();
  };
}

subscribeToSessionEnd(() => {
  const { pushGateway } = getServices();
  void Promise.allSettled([pushGateway.unregister(), pushGateway.dismissNotifications()]);
});
