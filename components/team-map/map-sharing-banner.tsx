import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SharingBanner } from '@/components/location-sharing/sharing-banner';

export function MapSharingBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSharing = () => navigation.navigate('LocationSharing', undefined, { pop: true });

  return (
    <SharingBanner
      action={{ label: t('sharing.change'), onPress: openSharing }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
