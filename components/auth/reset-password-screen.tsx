import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { NewPasswordField } from '@/components/account/new-password-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { hasErrorCode } from '@/lib/api/api-error';
import { resetPasswordMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/lib/feedback/toasts';
import { newPasswordSchema } from '@/lib/validation/passwords';

import { AuthScreen } from './auth-screen';

const resetSchema = z.object({ password: newPasswordSchema });

type ResetPasswordScreenProps = StaticScreenProps<{ token: string }>;

export function ResetPasswordScreen({ route }: ResetPasswordScreenProps) {
  const { t } = useTranslation();
  const { token } = route.params;
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const form = useForm({ resolver: zodResolver(resetSchema), defaultValues: { password: '' } });
  const reset = useMutation({
    ...resetPasswordMutation(),
    meta: { isErrorHandled: true },
    onSuccess() {
      showToast(t('auth.reset.done'));
      closeScreen();
    },
  });
  const submitForm = form.handleSubmit(({ password }) =>
    reset.mutate({ body: { token, password } }),
  );

  function requestNewLink() {
    navigation.dispatch(StackActions.replace('ForgotPassword', { email: '' }));
  }

  return (
    <AuthScreen
      title={t('auth.reset.title')}
      message={t('auth.reset.message')}
      headerAction={{ label: t('common.cancel'), onPress: closeScreen }}
      footer={
        hasErrorCode(reset.error, 'invalid_link') ? (
          <Button label={t('auth.reset.newLink')} onPress={requestNewLink} />
        ) : (
          <Button label={t('common.save')} isLoading={reset.isPending} onPress={submitForm} />
        )
      }
    >
      <Card padding="form">
        <NewPasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
        <ErrorBanner title={t('auth.reset.failed')} error={reset.error} onRetry={submitForm} />
      </Card>
    </AuthScreen>
  );
}
