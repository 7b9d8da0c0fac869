import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { IconName } from '@/constants/icons';
import { shadows, spacing, type ColorToken } from '@/constants/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { Icon } from './icon';

// Clears the tab bar, a ScreenFooter and the composer.
const BOTTOM_OFFSET = 112;

type ToastCardProps = ToastConfigParams<{ onUndo?: () => void }> & {
  icon: IconName;
  iconColor: ColorToken;
};

function ToastCard({ icon, iconColor, text1, props, isVisible, hide }: ToastCardProps) {
  const { t } = useTranslation();
  if (!isVisible) return null;

  function undoAction() {
    hide();
    props.onUndo?.();
  }

  return (
    <Card padding="none" style={styles.card}>
      <Icon name={icon} color={iconColor} />
      <AppText weight="medium" style={styles.message}>
        {text1}
      </AppText>
      {props.onUndo && <Button variant="text" label={t('common.undo')} onPress={undoAction} />}
    </Card>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastCard {...params} icon="check-circle" iconColor="success" />,
  error: (params) => <ToastCard {...params} icon="alert-circle" iconColor="error" />,
  info: (params) => <ToastCard {...params} icon="information" iconColor="accent" />,
};

/** Renders the toast that showToast opened. */
export function ToastHost() {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_OFFSET;

  // The library's own keyboard avoidance works only on iOS.
  return (
    <KeyboardStickyView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <Toast
        config={toastConfig}
        position="bottom"
        bottomOffset={bottomOffset}
        avoidKeyboard={false}
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.floating,
    alignItems: 'center',
    alignSelf: 'stretch',
    flexDirection: 'row',
    marginHorizontal: spacing.large,
    minHeight: 52,
    paddingLeft: spacing.medium,
    paddingRight: spacing.xsmall,
  },
  message: { flex: 1, padding: spacing.regular },
});
