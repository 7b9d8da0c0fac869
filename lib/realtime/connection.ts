import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { subscribeToForeground } from '@/lib/device/app-state';

import { EventSocket } from './event-socket';

let eventSocket: EventSocket | undefined;

export function reconnectSocket(): void {
  eventSocket?.connect();
}

function subscribeToNetwork(): () => void {
  let previousNetwork: NetInfoState | undefined;
  return NetInfo.addEventListener((network) => {
    const hasChanged =
      previousNetwork &&
      (previousNetwork.isConnected === false || previousNetwork.type !== network.type);
    previousNetwork = network;
    if (network.isConnected === false) eventSocket?.handleNetworkLoss();
    else if (hasChanged) reconnectSocket();
  });
}

/** Open the event socket for the signed-in member. Returns the stop function. */
export function startConnection(): () => void {
  eventSocket = new EventSocket();
  eventSocket.connect();
  const unsubscribeFromNetwork = subscribeToNetwork();
  // The socket of a suspended app can be dead without having emitted a close event.
  const unsubscribeFromForeground = subscribeToForeground(reconnectSocket);

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
    eventSocket?.stop();
    eventSocket = undefined;
  };
}
