import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirmSignOut } from '@/components/more/sign-out-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useSessionUser } from '@/hooks/use-session-user';
import { acceptInvitationMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { setSessionUser } from '@/lib/session/session-store';

type AcceptanceCardProps = { token: string; invitedEmail: string };

export function AcceptanceCard({ token, invitedEmail }: AcceptanceCardProps) {
  const { t } = useTranslation();
  const { email } = useSessionUser();
  const closeScreen = useCloseScreen();
  const acceptance = useMutation({
    ...acceptInvitationMutation(),
    meta: { isErrorHandled: true },
    onSuccess(user) {
      closeScreen();
      setSessionUser(user);
    },
  });
  const title = t('auth.invitation.signedInAs', { email });

  if (email !== invitedEmail) {
    return (
      <Card padding="form">
        <Banner
          tone="warning"
          icon="account-alert-outline"
          title={title}
          message={t('errors.invitation_for_other_account')}
        />
        <Button variant="outlined" label={t('auth.signOut')} onPress={confirmSignOut} />
      </Card>
    );
  }
  return (
    <Card padding="form">
      <Banner tone="neutral" icon="account-check-outline" title={title} />
      <ErrorBanner title={t('auth.invitation.failed')} error={acceptance.error} />
      <Button
        label={t('auth.invitation.join')}
        isLoading={acceptance.isPending}
        onPress={() => acceptance.mutate({ body: { token } })}
      />
    </Card>
  );
}
