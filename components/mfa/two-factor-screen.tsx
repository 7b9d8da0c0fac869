import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordSheet } from '@/components/account/password-sheet';
import { Banner } from '@/components/ui/banner';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryScreen } from '@/components/ui/query-screen';
import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useSessionUser } from '@/hooks/use-session-user';
import { disableTotp, startTotpSetup, type PasswordRequest } from '@/lib/api/generated';
import { getTotpStatusOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { reloadSessionUser } from '@/lib/session/session-actions';

type TotpSettingsProps = { recoveryCodeCount: number };

function TotpSettings({ recoveryCodeCount }: TotpSettingsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const [pendingAction, setPendingAction] = useState<'replace' | 'turnOff'>();

  async function startReplacement(body: PasswordRequest) {
    navigation.navigate('TotpSetup', { setup: (await startTotpSetup({ body })).data });
  }

  return (
    <>
      <Banner
        tone="success"
        icon="shield-check-outline"
        title={t('mfa.isOn')}
        message={t(isAdmin ? 'errors.mfa_mandatory' : 'mfa.explanation')}
      />
      <RowGroup>
        <SettingsRow
          icon="lifebuoy"
          tone="neutral"
          title={t('mfa.recoveryCodes')}
          value={t('mfa.remainingCodes', { count: recoveryCodeCount })}
        />
        <SettingsRow
          icon="cellphone-key"
          title={t('mfa.replace')}
          subtitle={t('mfa.replaceHint')}
          onPress={() => setPendingAction('replace')}
        />
        {!isAdmin && (
          <SettingsRow
            icon="shield-off-outline"
            title={t('mfa.turnOff')}
            isDestructive
            onPress={() => setPendingAction('turnOff')}
          />
        )}
      </RowGroup>
      <PasswordSheet
        title={t('mfa.replace')}
        isVisible={pendingAction === 'replace'}
        onDismiss={() => setPendingAction(undefined)}
        onConfirm={startReplacement}
      />
      <PasswordSheet
        title={t('mfa.turnOff')}
        isVisible={pendingAction === 'turnOff'}
        onDismiss={() => setPendingAction(undefined)}
        onConfirm={(body) => disableTotp({ body }).then(reloadSessionUser)}
      />
    </>
  );
}

export function TwoFactorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mfaEnabled } = useSessionUser();
  const query = useQuery(getTotpStatusOptions());

  return (
    <QueryScreen title={t('mfa.title')} query={query} errorTitle={t('mfa.loadFailed')}>
      {(status) =>
        mfaEnabled ? (
          <TotpSettings recoveryCodeCount={status.recoveryCodeCount} />
        ) : (
          <EmptyView
            icon="shield-lock-outline"
            title={t('mfa.isOff')}
            message={t('mfa.explanation')}
            action={{ label: t('mfa.turnOn'), onPress: () => navigation.navigate('TotpSetup') }}
          />
        )
      }
    </QueryScreen>
  );
}
