import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';

import { AdminTile } from './admin-tile';

const TILES = [
  { route: 'Numbers', icon: 'phone-settings-outline', labelKey: 'numbers.title' },
  { route: 'OpeningHours', icon: 'clock-outline', labelKey: 'hours.shortTitle' },
  { route: 'Knowledge', icon: 'book-open-variant', labelKey: 'knowledge.title' },
  { route: 'Templates', icon: 'text-box-outline', labelKey: 'templates.title' },
  { route: 'Broadcasts', icon: 'bullhorn-outline', labelKey: 'broadcasts.title' },
  { route: 'Team', icon: 'account-group-outline', labelKey: 'team.title' },
  { route: 'Companies', icon: 'office-building-outline', labelKey: 'company.shortTitle' },
  { route: 'Labels', icon: 'tag-outline', labelKey: 'labels.title' },
] as const;

export function AdminSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('more.admin')}>
      <Card padding="none" style={styles.grid}>
        {TILES.map(({ route, icon, labelKey }) => (
          <AdminTile
            key={route}
            icon={icon}
            label={t(labelKey)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xsmall },
});
