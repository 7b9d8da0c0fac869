import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColleagueAvatar } from '@/components/team/colleague-avatar';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useSessionUser } from '@/hooks/use-session-user';
import { getOrganisationOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatLanguageName } from '@/lib/format/languages';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSessionUser();
  const organisation = useQuery(getOrganisationOptions()).data;
  const details = [organisation?.name, formatLanguageName(user.language)];

  return (
    <Card padding="none">
      <Touchable
        accessibilityHint={t('account.profile.title')}
        onPress={() => navigation.navigate('Profile')}
        style={styles.row}
      >
        <ColleagueAvatar user={user} size={44} />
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
        <Icon name="chevron-right" color="onSurfaceSubtle" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.medium, padding: spacing.medium },
  details: { flex: 1, gap: spacing.xxsmall },
  nameLine: { alignItems: 'center', flexDirection: 'row', gap: spacing.compact },
  name: { flexShrink: 1 },
});
