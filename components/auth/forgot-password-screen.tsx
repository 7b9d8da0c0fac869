import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { FormEmailField } from '@/components/ui/form-email-field';
import { StateView } from '@/components/ui/state-view';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { requestPasswordResetMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { emailSchema } from '@/lib/validation/fields';

import { AuthScreen } from './auth-screen';

const requestSchema = z.object({ email: emailSchema });

type ForgotPasswordScreenProps = StaticScreenProps<{ email: string }>;

export function ForgotPasswordScreen({ route }: ForgotPasswordScreenProps) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const form = useForm({ resolver: zodResolver(requestSchema), defaultValues: route.params });
  const request = useMutation({
    ...requestPasswordResetMutation(),
    meta: { isErrorHandled: true },
  });
  const submitForm = form.handleSubmit((body) => request.mutate({ body }));

  if (request.isSuccess) {
    return (
      <AuthScreen>
        <StateView
          icon="email-check-outline"
          tone="success"
          title={t('auth.forgot.sentTitle')}
          message={t('auth.forgot.sentMessage', { email: request.variables.body.email })}
        >
          <Button isCompact label={t('common.done')} onPress={closeScreen} />
        </StateView>
      </AuthScreen>
    );
  }
  return (
    <AuthScreen
      title={t('auth.forgot.title')}
      message={t('auth.forgot.message')}
      headerAction={{ label: t('common.cancel'), onPress: closeScreen }}
      footer={
        <Button label={t('auth.forgot.send')} isLoading={request.isPending} onPress={submitForm} />
      }
    >
      <Card padding="form">
        <FormEmailField
          control={form.control}
          name="email"
          label={t('auth.email')}
          autoComplete="username"
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
        <ErrorBanner title={t('auth.forgot.failed')} error={request.error} onRetry={submitForm} />
      </Card>
    </AuthScreen>
  );
}
