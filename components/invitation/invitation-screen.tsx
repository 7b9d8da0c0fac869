import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '@/components/auth/auth-screen';
import { SignInForm } from '@/components/auth/sign-in-form';
import { ListSkeleton } from '@/components/ui/list-skeleton';
import { QueryView } from '@/components/ui/query-view';
import { StateView } from '@/components/ui/state-view';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { hasErrorCode } from '@/lib/api/api-error';
import { previewInvitation, type InvitationPreviewResponse } from '@/lib/api/generated';
import { useSessionStore } from '@/lib/session/session-store';

import { AcceptanceCard } from './acceptance-card';
import { RegistrationForm } from './registration-form';

type InvitationScreenProps = StaticScreenProps<{ token: string }>;

export function InvitationScreen({ route }: InvitationScreenProps) {
  const { t } = useTranslation();
  const { token } = route.params;
  const closeScreen = useCloseScreen();
  const isSignedIn = useSessionStore((state) => state.session !== undefined);
  const query = useQuery({
    queryKey: ['invitation', token],
    queryFn: async () => (await previewInvitation({ body: { token } })).data,
    staleTime: 'static',
    gcTime: 0,
  });
  const invitation = query.data;

  function renderNextStep({ email, hasAccount }: InvitationPreviewResponse) {
    if (isSignedIn) return <AcceptanceCard token={token} invitedEmail={email} />;
    return hasAccount ? <SignInForm initialEmail={email} /> : <RegistrationForm token={token} />;
  }

  return (
    <AuthScreen
      title={invitation && t('auth.invitation.title', { name: invitation.organisationName })}
      message={
        invitation &&
        t(`auth.invitation.${invitation.hasAccount ? 'existingAccount' : 'newAccount'}`, {
          email: invitation.email,
        })
      }
      headerAction={{ label: t('common.close'), onPress: closeScreen }}
    >
      {hasErrorCode(query.error, 'invalid_link') ? (
        <StateView
          icon="link-off"
          tone="warning"
          title={t('auth.invitation.invalidTitle')}
          message={t('auth.invitation.invalidMessage')}
        />
      ) : (
        <QueryView
          query={query}
          errorTitle={t('auth.invitation.loadFailed')}
          skeleton={<ListSkeleton rowCount={3} />}
        >
          {renderNextStep}
        </QueryView>
      )}
    </AuthScreen>
  );
}
