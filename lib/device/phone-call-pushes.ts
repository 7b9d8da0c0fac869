import { registerTaskAsync, type NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import VoipPushNotification from 'react-native-voip-push-notification';

import type { CallPushHandler } from './push-gateway';

const ANDROID_TASK_NAME = 'crewline-call-push';

/** Receive iOS's PushKit token. Android rings through its 'alert' token. */
export function subscribeToVoipToken(handler: (token: string) => void): () => void {
  if (Platform.OS !== 'ios') return () => undefined;
  // The token is empty if PushKit has not issued one yet; a second event then follows.
  VoipPushNotification.addEventListener('register', (token) => token && handler(token));
  VoipPushNotification.registerVoipToken();
  return () => VoipPushNotification.removeEventListener('register');
}

function setPushKitHandler(handler: CallPushHandler): void {
  const handlePayload = (payload: object) => void handler({ payload, isDisplayed: true });
  // This event is emitted when the first listener is added.
  VoipPushNotification.addEventListener('didLoadWithEvents', (events) => {
    for (const { name, data } of events) {
      if (name === 'RNVoipPushRemoteNotificationReceivedEvent') handlePayload(data);
    }
  });
  VoipPushNotification.addEventListener('notification', handlePayload);
}

function setBackgroundTaskHandler(handler: CallPushHandler): void {
  defineTask<NotificationTaskPayload>(ANDROID_TASK_NAME, async ({ data: message }) => {
    if ('actionIdentifier' in message || !message.data.dataString) return;
    // Expo destroys a headless runtime 2 seconds after this promise settles.
    await handler({ payload: JSON.parse(message.data.dataString), isDisplayed: false });
  });
  void registerTaskAsync(ANDROID_TASK_NAME);
}

export function setPhoneCallPushHandler(handler: CallPushHandler): void {
  if (Platform.OS === 'ios') setPushKitHandler(handler);
  else setBackgroundTaskHandler(handler);
}
