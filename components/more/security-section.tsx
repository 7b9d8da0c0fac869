import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { useSessionUser } from '@/hooks/use-session-user';
import { listPasskeysOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { SignOutRow } from './sign-out-row';

export function SecuritySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mfaEnabled } = useSessionUser();
  const passkeyCount = useQuery(listPasskeysOptions()).data?.items.length;

  return (
    <Section title={t('account.security')}>
      <RowGroup>
        <SettingsRow
          icon="fingerprint"
          tone="neutral"
          title={t('account.passkeys.title')}
          value={passkeyCount ? String(passkeyCount) : undefined}
          onPress={() => navigation.navigate('Passkeys')}
        />
        <SettingsRow
          icon="shield-check-outline"
          tone="neutral"
          title={t('mfa.title')}
          value={t(mfaEnabled ? 'common.on' : 'common.off')}
          onPress={() => navigation.navigate('TwoFactor')}
        />
        <SettingsRow
          icon="lock-outline"
          tone="neutral"
          title={t('account.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SettingsRow
          icon="devices"
          tone="neutral"
          title={t('account.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
        <SignOutRow />
      </RowGroup>
    </Section>
  );
}
