import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { FormPasswordField } from '@/components/ui/form-password-field';
import { FormTextField } from '@/components/ui/form-text-field';

import { useSignInForm } from './use-sign-in-form';

export function SignInForm() {
  const { t } = useTranslation();
  const { form, submitForm, isSubmitting, error, hasSessionExpired } = useSignInForm();

  return (
    <Card padding="form">
      {hasSessionExpired && !error && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title={t('auth.expired.title')}
          message={t('auth.expired.message')}
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner title={t('auth.signInFailed')} error={error} onRetry={submitForm} />
      <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submitForm} />
    </Card>
  );
}
