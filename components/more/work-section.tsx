import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LocationSharingRow } from '@/components/location-sharing/location-sharing-row';
import { OnCallRow } from '@/components/on-call/on-call-row';
import { TeamMapRow } from '@/components/team-map/team-map-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useIsFeatureEnabled } from '@/lib/directory/directory-store';

export function WorkSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const isTeamMapEnabled = useIsFeatureEnabled('teamMap');

  return (
    <Section title={t('more.work')}>
      <RowGroup>
        {isTeamMapEnabled && <TeamMapRow />}
        {isTeamMapEnabled && <LocationSharingRow />}
        <OnCallRow />
        {!isAdmin && (
          <SettingsRow
            icon="bullhorn-outline"
            title={t('broadcasts.title')}
            onPress={() => navigation.navigate('Broadcasts')}
          />
        )}
        <SettingsRow
          icon="toggle-switch-outline"
          tone="teal"
          title={t('features.title')}
          onPress={() => navigation.navigate('Features')}
        />
      </RowGroup>
    </Section>
  );
}
