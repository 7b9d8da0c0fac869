import { randomUUID } from 'expo-crypto';

import type { DeviceTokenKind } from '@/lib/api/generated';
import type {
  CallPushHandler,
  PushGateway,
  PushNotification,
  PushPermission,
} from '@/lib/device/push-gateway';
import { useInboxStore } from '@/lib/inbox/inbox-store';

type NotificationHandler = (notification: PushNotification) => void;

/** Keeps registrations in memory, and fires canned notifications on request. */
export class FakePushGateway implements PushGateway {
  permission: PushPermission = 'undetermined';
  registeredTokens = new Map<DeviceTokenKind, string>();
  private handlers = new Set<NotificationHandler>();
  private launchNotification?: PushNotification;
  private callPushHandler?: CallPushHandler;

  /** Simulate the push of `callId`, or of a ring test. Resolves when that call has finished. */
  async fireCallPush(callId?: string) {
    const payload = {
      type: callId ? 'call.ringing' : 'call.test',
      callId: callId ?? randomUUID(),
      callerName: 'Pushed caller',
      handle: '+31655500100',
    };
    await this.callPushHandler?.({ payload, isDisplayed: false });
  }

  /** Simulate a tap on a notification of `conversationId`, by default the first cached one. */
  tapNotification(conversationId = Object.keys(useInboxStore.getState().conversationsById)[0]) {
    this.fireNotification({ action: 'opened', data: { conversationId } });
  }

  /** Without a subscriber, `notification` is kept as the one that launched the app. */
  fireNotification(notification: PushNotification) {
    if (this.handlers.size === 0) this.launchNotification = notification;
    this.handlers.forEach((handler) => handler(notification));
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  onToken(handler: (token: string, kind: DeviceTokenKind) => void) {
    handler('fake-alert-token', 'alert');
    return () => undefined;
  }

  async register(token: string, kind: DeviceTokenKind) {
    this.registeredTokens.set(kind, token);
  }

  async unregister() {
    this.registeredTokens.clear();
  }

  onNotification(handler: NotificationHandler) {
    this.handlers.add(handler);
    if (this.launchNotification) handler(this.launchNotification);
    this.launchNotification = undefined;
    return () => void this.handlers.delete(handler);
  }

  setCallPushHandler(handler: CallPushHandler) {
    this.callPushHandler = handler;
  }

  /** The fake displays no notification. */
  async dismissNotifications() {}
}
