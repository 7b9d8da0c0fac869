import type { DeviceTokenKind } from '@/lib/api/generated';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type PushNotification = {
  /** 'received': it arrived while the app was open. 'opened': the user tapped it. */
  action: 'received' | 'opened';
  data: Record<string, unknown>;
};

/** `isDisplayed` is true on iOS, where native code shows the call before JavaScript runs. */
export type CallPush = { payload: unknown; isDisplayed: boolean };

/** An app that the push has started keeps running until the promise settles. */
export type CallPushHandler = (push: CallPush) => Promise<void>;

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  /** Show the system prompt, if the system still allows it. */
  requestPermission(): Promise<PushPermission>;
  /** Call `handler` with the device's token and each later one. Returns the unsubscribe function. */
  onToken(handler: (token: string, kind: DeviceTokenKind) => void): () => void;
  /** Make the server send the signed-in user's pushes of `kind` to `token`. */
  register(token: string, kind: DeviceTokenKind): Promise<void>;
  /** Invalidate the device's token, which stops pushes even if the server is unreachable. */
  unregister(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  onNotification(handler: (notification: PushNotification) => void): () => void;
  /** Call this once, at module scope. Also reports the push that launched the app. */
  setCallPushHandler(handler: CallPushHandler): void;
  /** Remove the displayed notifications of `conversationId`, or all of them. */
  dismissNotifications(conversationId?: string): Promise<void>;
}
