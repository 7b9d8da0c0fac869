import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthScreen } from '@/components/auth/auth-screen';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { copyText } from '@/lib/feedback/clipboard';
import { confirmAction } from '@/lib/feedback/dialogs';

type RecoveryCodesScreenProps = StaticScreenProps<{ recoveryCodes: string[] }>;

export function RecoveryCodesScreen({ route }: RecoveryCodesScreenProps) {
  const { t } = useTranslation();
  const { recoveryCodes } = route.params;
  const closeScreen = useCloseScreen();
  const { leaveScreen } = useDiscardGuard(true, () =>
    confirmAction({
      icon: 'lifebuoy',
      title: t('mfa.recovery.title'),
      message: t('mfa.recovery.warning'),
      confirmLabel: t('mfa.recovery.done'),
    }),
  );

  return (
    <AuthScreen
      title={t('mfa.recovery.title')}
      message={t('mfa.recovery.message')}
      footer={<Button label={t('mfa.recovery.done')} onPress={() => leaveScreen(closeScreen)} />}
    >
      <Card padding="form" style={styles.codes}>
        {recoveryCodes.map((code) => (
          <AppText
            key={code}
            selectable
            variant="titleMedium"
            isCentered
            isTabular
            style={styles.code}
          >
            {code}
          </AppText>
        ))}
      </Card>
      <Button
        variant="tonal"
        icon="content-copy"
        label={t('mfa.recovery.copy')}
        onPress={() => copyText(recoveryCodes.join('\n'))}
      />
      <Banner tone="warning" icon="eye-off-outline" title={t('mfa.recovery.warning')} />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  codes: { columnGap: 0, flexDirection: 'row', flexWrap: 'wrap' },
  code: { flexGrow: 1, minWidth: '50%' },
});
