import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { radii, spacing } from '@/constants/theme';
import type { DialogContent } from '@/lib/feedback/dialogs';

import { AppText } from './app-text';
import { Card } from './card';
import { IconTile } from './icon-tile';

type DialogProps = DialogContent & { onDismiss: () => void; children: ReactNode };

/** Visible while mounted. For a question, call confirmAction or requestChoice instead. */
export function Dialog({ title, message, icon, tone, onDismiss, children }: DialogProps) {
  const { t } = useTranslation();

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={styles.card}
      >
        <Card role="alertdialog" aria-label={title} padding="none" style={styles.card}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {icon && <IconTile icon={icon} tone={tone} size={40} />}
            <View style={styles.text}>
              <AppText role="heading" variant="titleLarge">
                {title}
              </AppText>
              {message ? <AppText color="onSurfaceVariant">{message}</AppText> : null}
            </View>
            {children}
          </ScrollView>
        </Card>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { padding: spacing.xxlarge },
  card: { borderRadius: radii.large, flexShrink: 1 },
  content: { gap: spacing.medium, padding: spacing.xlarge },
  text: { gap: spacing.xsmall, paddingBottom: spacing.xsmall },
});
