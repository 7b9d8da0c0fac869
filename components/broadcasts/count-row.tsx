import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';
import { getInterfaceLanguage } from '@/lib/i18n';

const ICONS = { success: 'check-circle', warning: 'minus-circle', error: 'alert-circle' } as const;

type CountRowProps = { counts: { count: number; label: string; tone: keyof typeof ICONS }[] };

export function CountRow({ counts }: CountRowProps) {
  return (
    <View style={styles.row}>
      {counts.map(({ count, label, tone }) => (
        <View key={tone} accessible style={styles.cell}>
          <AppText variant="headlineSmall" isTabular>
            {count.toLocaleString(getInterfaceLanguage())}
          </AppText>
          <View style={styles.caption}>
            <Icon name={ICONS[tone]} size={15} color={tone} />
            <AppText variant="labelMedium" color="onSurfaceVariant">
              {label}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, padding: spacing.medium },
  cell: { flexGrow: 1 },
  caption: { flexDirection: 'row', gap: spacing.xsmall },
});
