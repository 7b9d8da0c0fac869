import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import type { ActiveCall } from '@/lib/calls/call-store';

import { useCallStatus } from './use-call-status';

type ReturnToCallBarProps = { call: ActiveCall; onPress: () => void };

export function ReturnToCallBar({ call, onPress }: ReturnToCallBarProps) {
  const { t } = useTranslation();
  const backgroundColor = useColorTokens().positiveFill;
  const paddingTop = useSafeAreaInsets().top;
  const status = useCallStatus(call);

  return (
    <View style={{ backgroundColor, paddingTop }}>
      <StatusBar style="light" />
      <Touchable aria-label={t('calls.active.return')} onPress={onPress} style={styles.bar}>
        <Icon name="phone-in-talk" color="onPrimary" />
        <AppText weight="semibold" color="onPrimary" numberOfLines={1} style={styles.title}>
          {t('calls.active.return')}
        </AppText>
        <AppText weight="semibold" color="onPrimary" isTabular>
          {status}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.large,
  },
  title: { flex: 1 },
});
