import { handleCallPush } from '@/lib/calls/ringing';
import { handleSystemCallEvent } from '@/lib/calls/system-events';
import type { Services } from '@/lib/device/services';

import { initializeApp } from './startup';

/**
 * An entry point calls this at module scope: when a push starts the app on Android, no component
 * is mounted. Returns the function that stops the system call events.
 */
export function startCallHandling(services: Services): () => void {
  services.pushGateway.setCallPushHandler(async (push) => {
    await initializeApp(services);
    await handleCallPush(push);
  });
  return services.systemCallScreen.onEvent(async (event) => {
    await initializeApp(services);
    handleSystemCallEvent(event);
  });
}
