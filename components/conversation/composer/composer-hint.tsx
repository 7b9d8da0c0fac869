import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/icons';
import { spacing, type ColorToken } from '@/constants/theme';

type ComposerHintProps = { icon: IconName; color: ColorToken; text: string };

export function ComposerHint({ icon, color, text }: ComposerHintProps) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="labelMedium" weight="semibold" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.xsmall },
  text: { flexShrink: 1 },
});
