import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OnCallRow } from '@/components/on-call/on-call-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { useIsAdmin } from '@/hooks/use-is-admin';

export function WorkSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();

  return (
    <Section title={t('more.work')}>
      <RowGroup>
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
