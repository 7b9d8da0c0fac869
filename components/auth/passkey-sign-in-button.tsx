import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { spacing } from '@/constants/theme';
import { getServices } from '@/lib/device/services';
import { authenticateWithPasskey } from '@/lib/session/passkeys';

import { useSignInResult } from './use-sign-in-result';

/** Renders nothing on a phone without passkey support. */
export function PasskeySignInButton() {
  const { t } = useTranslation();
  const handleSignInResult = useSignInResult();
  const signIn = useMutation({
    mutationFn: authenticateWithPasskey,
    onSuccess: (result) => result && handleSignInResult(result),
  });
  const line = (
    <View style={styles.line}>
      <Divider />
    </View>
  );

  if (!getServices().passkeyPrompt.isSupported()) return null;
  return (
    <>
      <View style={styles.separator}>
        {line}
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('auth.or')}
        </AppText>
        {line}
      </View>
      <Button
        variant="tonal"
        icon="fingerprint"
        label={t('auth.signInWithPasskey')}
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  separator: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    marginVertical: -spacing.xsmall,
  },
  line: { flex: 1 },
});
