import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { radii, spacing } from '@/constants/theme';

import { HeaderTitle } from './header-title';
import { IconButton } from './icon-button';
import { SheetPanel } from './sheet-panel';

export type SheetProps = {
  isVisible: boolean;
  onDismiss: () => void;
  title: string;
  subtitle?: string;
};

type BottomSheetProps = SheetProps & {
  children: ReactNode;
  actions?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Set to false if `children` is its own list; the sheet then adds no scroll view or padding. */
  isScrollable?: boolean;
};

/**
 * `children` mount when the sheet opens and render in a portal. Keep the state of a text field in
 * a component inside the sheet: a value that passes through the portal arrives one render late.
 */
export function BottomSheet({
  isVisible,
  onDismiss,
  title,
  subtitle,
  children,
  actions,
  footer,
  isScrollable = true,
}: BottomSheetProps) {
  const { t } = useTranslation();

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  // The portal is above every screen, so the sheet would cover a call that opens over it.
  const navigation = useContext(NavigationContext);
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', onDismiss) : undefined),
    [isVisible, navigation, onDismiss],
  );

  const header = (
    <View style={styles.header}>
      <HeaderTitle title={title} subtitle={subtitle} />
      {actions}
      <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onDismiss} />
    </View>
  );

  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={styles.surface}
      >
        <SheetPanel isVisible={isVisible} onDismiss={onDismiss} header={header}>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.content}>{footer}</View>}
        </SheetPanel>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  surface: { borderRadius: radii.large },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: spacing.compact,
    paddingLeft: spacing.large,
    paddingRight: spacing.compact,
  },
  content: { gap: spacing.medium, paddingBottom: spacing.large, paddingHorizontal: spacing.large },
});
