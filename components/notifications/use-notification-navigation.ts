import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { getServices } from '@/lib/device/services';

/** Open the thread of a tapped notification. The caller must stay mounted for the whole session. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();

  useEffect(
    () =>
      getServices().pushGateway.onNotification(({ action, data: { conversationId } }) => {
        if (action !== 'opened' || typeof conversationId !== 'string') return;
        // On a cold start this runs before the navigators above have finished mounting.
        setTimeout(() => navigation.navigate('Conversation', { conversationId }));
      }),
    [navigation],
  );
}
