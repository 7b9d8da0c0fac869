import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing, type Tone } from '@/constants/theme';

import { AppText } from './app-text';
import { IconTile } from './icon-tile';

type StateViewProps = {
  /** An icon, which is shown in a tile, or an illustration. */
  icon: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message?: string;
  /** The buttons below the text. */
  children?: ReactNode;
};

/** The centred layout of the empty, error and permission states. */
export function StateView({ icon, tone, title, message, children }: StateViewProps) {
  return (
    <View style={styles.container}>
      {typeof icon === 'string' ? <IconTile icon={icon} tone={tone} size={64} /> : icon}
      <View style={styles.group}>
        <AppText role="heading" variant="titleLarge" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="onSurfaceVariant" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.large,
    justifyContent: 'center',
    padding: spacing.xxlarge,
  },
  group: { gap: spacing.compact, maxWidth: 300 },
});
