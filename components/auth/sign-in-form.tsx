import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { FormEmailField } from '@/components/ui/form-email-field';
import { FormPasswordField } from '@/components/ui/form-password-field';
import { spacing } from '@/constants/theme';

import { PasskeySignInButton } from './passkey-sign-in-button';
import { useSignInForm } from './use-sign-in-form';

type SignInFormProps = { initialEmail?: string };

export function SignInForm({ initialEmail }: SignInFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, submitForm, isSubmitting, error, hasSessionExpired } = useSignInForm(initialEmail);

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
      <FormEmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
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
      <Button
        variant="text"
        label={t('auth.forgot.link')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        style={styles.forgotButton}
      />
      <ErrorBanner title={t('auth.signInFailed')} error={error} onRetry={submitForm} />
      <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submitForm} />
      <PasskeySignInButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  forgotButton: { alignSelf: 'flex-end', margin: -spacing.medium },
});
