import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '@/components/auth/auth-screen';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { StepHeading } from '@/components/ui/step-heading';
import { radii } from '@/constants/theme';
import { useSessionUser } from '@/hooks/use-session-user';
import { confirmTotpSetup, startTotpSetup, type TotpSetupResponse } from '@/lib/api/generated';
import { getTotpStatusQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { selectEntryScreen } from '@/lib/session/entry-screen';
import { signOut } from '@/lib/session/session-actions';
import { setSessionUser } from '@/lib/session/session-store';

import { AuthenticatorCard } from './authenticator-card';
import { CodeField } from './code-field';
import { useCodeSubmission } from './use-code-submission';

/** A replacement requires the password, so the previous screen starts it and passes `setup`. */
type TotpSetupScreenProps = StaticScreenProps<{ setup: TotpSetupResponse } | undefined>;

export function TotpSetupScreen({ route }: TotpSetupScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSessionUser();
  const isRequired = selectEntryScreen(user) === 'mfaSetup';
  const query = useQuery({
    queryKey: ['totp-setup'],
    queryFn: async () => (await startTotpSetup()).data,
    initialData: route.params?.setup,
    staleTime: 'static',
    gcTime: 0,
  });
  const { fieldProps, buttonProps } = useCodeSubmission(async (code) => {
    const { recoveryCodes } = (await confirmTotpSetup({ body: { code } })).data;
    navigation.dispatch(StackActions.replace('RecoveryCodes', { recoveryCodes }));
    setSessionUser({ ...user, mfaEnabled: true });
    queryClient.setQueryData(getTotpStatusQueryKey(), { recoveryCodeCount: recoveryCodes.length });
  });
  const headerAction: ButtonProps = isRequired
    ? { label: t('auth.signOut'), onPress: signOut }
    : { label: t('common.cancel'), onPress: navigation.goBack };

  return (
    <AuthScreen
      title={t('mfa.setup.title')}
      message={t(isRequired ? 'mfa.setup.required' : 'mfa.explanation')}
      headerAction={headerAction}
      footer={<Button label={t('mfa.verify')} {...buttonProps} />}
    >
      <QueryView
        query={query}
        errorTitle={t('mfa.setup.loadFailed')}
        skeleton={
          <Skeleton>
            <SkeletonBlock width="100%" height={360} borderRadius={radii.medium} />
          </Skeleton>
        }
      >
        {(setup) => (
          <>
            <AuthenticatorCard setup={setup} />
            <Card padding="form">
              <StepHeading stepNumber={2} title={t('mfa.setup.enterCode')} />
              <CodeField {...fieldProps} />
            </Card>
          </>
        )}
      </QueryView>
    </AuthScreen>
  );
}
