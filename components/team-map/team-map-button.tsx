import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useIsFeatureEnabled } from '@/lib/directory/directory-store';

export function TeamMapButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnabled = useIsFeatureEnabled('teamMap');
  if (!isEnabled) return null;

  return (
    <IconButton
      icon="map-outline"
      accessibilityLabel={t('teamMap.title')}
      onPress={() => navigation.navigate('TeamMap', {})}
    />
  );
}
