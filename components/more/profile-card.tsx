import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { spacing } from '@/constants/theme';
import { useSessionUser } from '@/hooks/use-session-user';
import { getOrganisationOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatLanguageName } from '@/lib/format/languages';

export function ProfileCard() {
  const { t } = useTranslation();
  const user = useSessionUser();
  const organisation = useQuery(getOrganisationOptions()).data;
  const details = [organisation?.name, formatLanguageName(user.language)];

  return (
    <Card style={styles.card}>
      <Avatar personId={user.id} name={user.name} size={44} />
      <View style={styles.details}>
        <View style={styles.nameLine}>
          <AppText variant="titleMedium" numberOfLines={1} style={styles.name}>
            {user.name}
          </AppText>
          <View>
            <Tag label={t(`common.roles.${user.role}`)} tone="primary" />
          </View>
        </View>
        <AppText variant="labelMedium" color="onSurfaceSubtle" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row' },
  details: { flex: 1, gap: spacing.xxsmall },
  nameLine: { alignItems: 'center', flexDirection: 'row', gap: spacing.compact },
  name: { flexShrink: 1 },
});
