import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColleagueAvatar } from '@/components/team/colleague-avatar';
import { AppText } from '@/components/ui/app-text';
import { SettingsRow } from '@/components/ui/settings-row';
import { spacing } from '@/constants/theme';
import { useSessionUser } from '@/hooks/use-session-user';
import type { ConversationResponse } from '@/lib/api/generated';
import { formatDistance } from '@/lib/location/formatting';
import type { LocatedColleague } from '@/lib/location/positions';

import { AssignChip } from './assign-chip';

type ColleagueRowProps = {
  colleague: LocatedColleague;
  conversation: ConversationResponse | undefined;
  isNearest: boolean;
  /** The distances are measured from this colleague. */
  isOrigin: boolean;
};

export function ColleagueRow({ colleague, conversation, isNearest, isOrigin }: ColleagueRowProps) {
  const { t } = useTranslation();
  const { user, ageMinutes, isStale, distanceMeters } = colleague;
  const isSessionUser = useSessionUser().id === user.id;
  const age = t(isStale ? 'teamMap.lastSeen' : 'teamMap.updated', { ageMinutes });
  const distanceColor = isNearest ? 'success' : 'onSurface';

  return (
    <SettingsRow
      role="listitem"
      leading={<ColleagueAvatar user={user} />}
      title={isSessionUser ? t('common.you') : user.name}
      subtitle={ageMinutes === 0 ? t('teamMap.updatedNow') : age}
      trailing={
        <View style={styles.trailing}>
          {distanceMeters !== undefined && !isOrigin && (
            <AppText
              weight="semibold"
              color={isStale ? 'onSurfaceSubtle' : distanceColor}
              isTabular
            >
              {formatDistance(distanceMeters)}
            </AppText>
          )}
          {conversation && <AssignChip conversation={conversation} user={user} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: {
    alignItems: 'center',
    columnGap: spacing.regular,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
