import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n';

const ANDROID_CHANNEL_ID = 'location-sharing';
const IDENTIFIER_PREFIX = 'sharing-reminder:';

export function isSharingReminder(identifier: string): boolean {
  return identifier.startsWith(IDENTIFIER_PREFIX);
}

async function scheduleReminder(identifier: string, timestamp: number): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t('sharing.title'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title: i18n.t('sharing.reminder.title'), body: i18n.t('sharing.reminder.body') },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: timestamp,
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}

export async function scheduleSharingReminders(timestamps: number[]): Promise<void> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const obsoleteIdentifiers = new Set(
    requests.map((request) => request.identifier).filter(isSharingReminder),
  );
  for (const timestamp of timestamps) {
    const identifier = `${IDENTIFIER_PREFIX}${timestamp}`;
    const isScheduled = obsoleteIdentifiers.delete(identifier);
    if (!isScheduled) await scheduleReminder(identifier, timestamp);
  }
  for (const identifier of obsoleteIdentifiers) {
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}
