import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { registerDeviceToken } from '@/lib/api/generated';
import { getInterfaceLanguage, i18n } from '@/lib/i18n';
import { isConversationOpen } from '@/lib/push/open-conversation';

import { setPhoneCallPushHandler, subscribeToVoipToken } from './phone-call-pushes';
import { isSharingReminder } from './phone-sharing-reminders';
import type { PushGateway, PushPermission } from './push-gateway';

/** The server names this channel in every Android notification. */
const ANDROID_CHANNEL_ID = 'messages';

Notifications.setNotificationHandler({
  async handleNotification({ request: { content, identifier } }) {
    const isShown =
      Boolean(content.title) &&
      !isSharingReminder(identifier) &&
      !isConversationOpen(content.data?.conversationId);
    return {
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    };
  },
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const phonePushGateway: PushGateway = {
  async getPermission(): Promise<PushPermission> {
    return (await Notifications.getPermissionsAsync()).status;
  },

  async requestPermission(): Promise<PushPermission> {
    // Android shows its permission prompt only after a channel exists.
    await createAndroidChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  },

  onToken(handler) {
    const handleToken = ({ data }: Notifications.DevicePushToken) => handler(data, 'alert');
    // This rejects without a network, and on Android in a build without google-services.json.
    Notifications.getDevicePushTokenAsync().then(handleToken, () => undefined);
    const subscription = Notifications.addPushTokenListener(handleToken);
    const unsubscribeFromVoipToken = subscribeToVoipToken((token) => handler(token, 'voip'));
    return () => {
      subscription.remove();
      unsubscribeFromVoipToken();
    };
  },

  async register(token, kind) {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    const isSandbox =
      platform === 'ios' &&
      (await getIosPushNotificationServiceEnvironmentAsync()) === 'development';
    await registerDeviceToken({
      body: { token, kind, platform, isSandbox, language: getInterfaceLanguage() },
    });
  },

  unregister: () => Notifications.unregisterForNotificationsAsync(),

  onNotification(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      handler({ action: 'opened', data: notification.request.content.data ?? {} });
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleResponse),
      Notifications.addNotificationReceivedListener(({ request }) =>
        handler({ action: 'received', data: request.content.data ?? {} }),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  setCallPushHandler: setPhoneCallPushHandler,

  async dismissNotifications(conversationId) {
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      if (!conversationId || request.content.data?.conversationId === conversationId) {
        await Notifications.dismissNotificationAsync(request.identifier);
      }
    }
  },
};
