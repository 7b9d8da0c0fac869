import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActiveCall } from '@/lib/calls/call-store';
import { navigationRef } from '@/lib/navigation/navigation-ref';

import { ReturnToCallBar } from './return-to-call-bar';

function openCallScreen(): void {
  Keyboard.dismiss();
  if (navigationRef.isReady()) navigationRef.navigate('ActiveCall', undefined, { pop: true });
}

type ActiveCallLayoutProps = { routeName: string | undefined; children: ReactNode };

/** Opens the call screen when a call starts, and puts a bar above every other screen during it. */
export function ActiveCallLayout({ routeName, children }: ActiveCallLayoutProps) {
  const call = useActiveCall();
  const insets = useSafeAreaInsets();
  const callId = call?.id;
  const hasBar = call !== undefined && routeName !== 'ActiveCall';

  useEffect(() => {
    if (!callId) return;
    // On a cold start this effect runs before the navigator has finished mounting.
    const timer = setTimeout(openCallScreen);
    return () => clearTimeout(timer);
  }, [callId]);

  return (
    <View style={styles.layout}>
      {hasBar && <ReturnToCallBar call={call} onPress={openCallScreen} />}
      <SafeAreaInsetsContext value={hasBar ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
});
