import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NotificationsRow } from '@/components/notifications/notifications-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { useSessionUser } from '@/hooks/use-session-user';

import { AppearanceRow } from './appearance-row';
import { SignOutRow } from './sign-out-row';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mfaEnabled } = useSessionUser();

  return (
    <Section title={t('more.account')}>
      <RowGroup>
        <NotificationsRow />
        <AppearanceRow />
        <SettingsRow
          icon="shield-check-outline"
          tone="neutral"
          title={t('mfa.title')}
          value={t(mfaEnabled ? 'common.on' : 'common.off')}
          onPress={() => navigation.navigate('TwoFactor')}
        />
        <SignOutRow />
      </RowGroup>
    </Section>
  );
}
