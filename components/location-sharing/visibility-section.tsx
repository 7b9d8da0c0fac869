import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';

const VISIBILITY_RULES = [
  { name: 'latest', icon: 'account-group-outline' },
  { name: 'age', icon: 'timer-sand' },
  { name: 'window', icon: 'shield-check-outline' },
] as const;

export function VisibilitySection() {
  const { t } = useTranslation();

  return (
    <Section title={t('sharing.visibility.title')}>
      <Card>
        {VISIBILITY_RULES.map(({ name, icon }) => (
          <View key={name} style={styles.rule}>
            <Icon name={icon} size={18} />
            <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.text}>
              {t(`sharing.visibility.${name}`)}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: spacing.xlarge, paddingLeft: spacing.compact },
  text: { flex: 1 },
});
