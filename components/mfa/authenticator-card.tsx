import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldLayout } from '@/components/ui/field-layout';
import { IconButton } from '@/components/ui/icon-button';
import { StepHeading } from '@/components/ui/step-heading';
import { lightColors, spacing } from '@/constants/theme';
import type { TotpSetupResponse } from '@/lib/api/generated';
import { copyText } from '@/lib/feedback/clipboard';
import { showToast } from '@/lib/feedback/toasts';

/** Split `secret` into lines of four groups of four characters. */
function formatSecret(secret: string): string {
  return secret.replace(/.{16}(?=.)/g, '$&\n').replace(/\w{4}(?=\w)/g, '$& ');
}

type AuthenticatorCardProps = { setup: TotpSetupResponse };

export function AuthenticatorCard({ setup: { secret, otpauthUrl } }: AuthenticatorCardProps) {
  const { t } = useTranslation();

  function openAuthenticator() {
    openURL(otpauthUrl).catch(() => showToast(t('mfa.setup.noAuthenticator'), { type: 'error' }));
  }

  return (
    <Card padding="form" style={styles.card}>
      <StepHeading stepNumber={1} title={t('mfa.setup.scan')} />
      <Card accessible role="img" aria-label={t('mfa.setup.qrCode')} style={styles.qrCode}>
        <QRCode value={otpauthUrl} size={168} color={lightColors.onSurface} />
      </Card>
      <FieldLayout label={t('mfa.setup.copyKey')} isLabelHidden>
        <AppText
          testID="totp-secret"
          selectable
          variant="labelMedium"
          weight="semibold"
          style={styles.secret}
        >
          {formatSecret(secret)}
        </AppText>
        <IconButton
          icon="content-copy"
          iconSize={18}
          color="accent"
          accessibilityLabel={t('mfa.setup.copyKey')}
          onPress={() => copyText(secret)}
        />
      </FieldLayout>
      <Button
        variant="text"
        icon="open-in-new"
        label={t('mfa.setup.openAuthenticator')}
        onPress={openAuthenticator}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.regular, paddingBottom: spacing.small },
  qrCode: { alignSelf: 'center', backgroundColor: lightColors.surface, padding: spacing.large },
  secret: {
    flex: 1,
    letterSpacing: 1,
    paddingLeft: spacing.medium,
    paddingVertical: spacing.small,
  },
});
