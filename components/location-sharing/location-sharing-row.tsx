import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { Tag } from '@/components/ui/tag';

import { useSharingStatus } from './use-sharing-status';

export function LocationSharingRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, detail } = useSharingStatus() ?? {};

  return (
    <SettingsRow
      icon="map-marker-radius-outline"
      tone={state === 'blocked' ? 'warning' : 'success'}
      title={t('sharing.title')}
      subtitle={state === 'off' ? undefined : detail}
      value={state === 'off' || state === 'blocked' ? t('common.off') : undefined}
      trailing={state === 'active' && <Tag label={t('sharing.activeTag')} tone="success" />}
      onPress={() => navigation.navigate('LocationSharing')}
    />
  );
}
