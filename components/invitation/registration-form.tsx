import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { NewPasswordField } from '@/components/account/new-password-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { FormTextField } from '@/components/ui/form-text-field';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { registerInvitedUserMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { getInterfaceLanguage } from '@/lib/i18n';
import { deviceHeaders } from '@/lib/session/device-headers';
import { startSession } from '@/lib/session/session-store';
import { MAX_NAME_LENGTH, requiredTextSchema } from '@/lib/validation/fields';
import { newPasswordSchema } from '@/lib/validation/passwords';

const registrationSchema = z.object({ name: requiredTextSchema, password: newPasswordSchema });

type RegistrationFormProps = { token: string };

export function RegistrationForm({ token }: RegistrationFormProps) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { name: '', password: '' },
  });
  const registration = useMutation({
    ...registerInvitedUserMutation(),
    meta: { isErrorHandled: true },
    onSuccess(session) {
      closeScreen();
      startSession(session);
    },
  });
  const submitForm = form.handleSubmit((values) => {
    const language = getLocales()[0].languageCode ?? getInterfaceLanguage();
    registration.mutate({ body: { ...values, token, language }, headers: deviceHeaders });
  });

  return (
    <Card padding="form">
      <FormTextField
        control={form.control}
        name="name"
        label={t('account.profile.name')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
      <ErrorBanner
        title={t('auth.invitation.failed')}
        error={registration.error}
        onRetry={submitForm}
      />
      <Button
        label={t('auth.invitation.join')}
        isLoading={registration.isPending}
        onPress={submitForm}
      />
    </Card>
  );
}
