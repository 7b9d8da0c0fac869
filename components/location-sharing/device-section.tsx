import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { Tag } from '@/components/ui/tag';
import { openSystemSettings } from '@/lib/feedback/system-settings';
import { formatDateTime } from '@/lib/format/dates';
import { useSharingStore } from '@/lib/location/sharing-store';

const PERMISSION_TONES = {
  granted: 'success',
  denied: 'warning',
  undetermined: 'neutral',
} as const;

export function DeviceSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission = 'undetermined', lastUploadTime } = useSharingStore();

  return (
    <Section title={t('sharing.device.title')} footnote={t('sharing.device.footnote')}>
      <RowGroup>
        <SettingsRow
          icon="cellphone-cog"
          tone="neutral"
          title={t('sharing.permission.title')}
          trailing={
            <Tag
              label={t(`sharing.permission.${permission}`)}
              tone={PERMISSION_TONES[permission]}
            />
          }
          onPress={openSystemSettings}
        />
        {lastUploadTime !== undefined && (
          <SettingsRow
            icon="update"
            tone="neutral"
            title={t('sharing.device.lastUpload')}
            value={formatDateTime(lastUploadTime)}
          />
        )}
        <SettingsRow
          icon="map-outline"
          title={t('sharing.device.openMap')}
          onPress={() => navigation.navigate('TeamMap', {}, { pop: true, merge: true })}
        />
      </RowGroup>
    </Section>
  );
}
