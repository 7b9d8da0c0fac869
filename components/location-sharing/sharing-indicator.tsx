import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { useSharingStatus } from './use-sharing-status';

/** A line in the inbox header, shown while the user is sharing. */
export function SharingIndicator() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backgroundColor = useColorTokens().successContainer;
  const status = useSharingStatus();
  if (status?.state !== 'active') return null;

  return (
    <Touchable
      onPress={() => navigation.navigate('LocationSharing')}
      style={[styles.indicator, { backgroundColor }]}
    >
      <Icon name="map-marker-radius" color="success" />
      <AppText variant="labelMedium" color="success" style={styles.text}>
        <AppText variant="labelMedium" weight="semibold" color="success">
          {t('sharing.indicator')}
        </AppText>
        {` · ${status.detail}`}
      </AppText>
      <Icon name="chevron-right" color="success" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: spacing.small,
    marginBottom: spacing.small,
    marginHorizontal: spacing.large,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.medium,
  },
  text: { flex: 1 },
});
