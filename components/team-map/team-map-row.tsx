import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';

import { useLocatedColleagues } from './use-located-colleagues';

export function TeamMapRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colleagueCount = useLocatedColleagues().data?.length;

  return (
    <SettingsRow
      icon="map-outline"
      title={t('teamMap.title')}
      value={colleagueCount ? t('teamMap.sharingCount', { colleagueCount }) : undefined}
      onPress={() => navigation.navigate('TeamMap', {})}
    />
  );
}
