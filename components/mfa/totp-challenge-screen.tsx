import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '@/components/auth/auth-screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { TextField } from '@/components/ui/text-field';
import { hasErrorCode } from '@/lib/api/api-error';
import { signInWithCode } from '@/lib/api/generated';
import { deviceHeaders } from '@/lib/session/device-headers';
import { startSession } from '@/lib/session/session-store';

import { CodeField } from './code-field';
import { useCodeSubmission } from './use-code-submission';

type TotpChallengeScreenProps = StaticScreenProps<{ mfaToken: string }>;

export function TotpChallengeScreen({ route }: TotpChallengeScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [method, setMethod] = useState<'totp' | 'recovery'>('totp');
  const { error, fieldProps, buttonProps, clearCode } = useCodeSubmission(async (code) => {
    const body = { mfaToken: route.params.mfaToken, code };
    startSession((await signInWithCode({ body, headers: deviceHeaders })).data);
  });

  function switchMethod() {
    clearCode();
    setMethod(method === 'totp' ? 'recovery' : 'totp');
  }

  return (
    <AuthScreen
      title={t(`mfa.challenge.${method}.title`)}
      message={t(`mfa.challenge.${method}.message`)}
      headerAction={{ label: t('common.cancel'), onPress: navigation.goBack }}
      footer={
        hasErrorCode(error, 'sign_in_expired') ? (
          <Button label={t('mfa.challenge.restart')} onPress={navigation.goBack} />
        ) : (
          <Button label={t('mfa.verify')} {...buttonProps} />
        )
      }
    >
      <Card padding="form">
        {method === 'totp' ? (
          <CodeField autoFocus {...fieldProps} />
        ) : (
          <TextField
            label={t('mfa.recoveryCode')}
            value={fieldProps.value}
            error={fieldProps.error}
            onChangeText={fieldProps.onChange}
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={buttonProps.onPress}
          />
        )}
      </Card>
      <Button variant="text" label={t(`mfa.challenge.${method}.switch`)} onPress={switchMethod} />
    </AuthScreen>
  );
}
