import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColleagueAvatar } from '@/components/team/colleague-avatar';
import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';
import { useColleagueName } from '@/hooks/use-colleague-name';
import { useColleague } from '@/lib/directory/directory-store';

type RowAssigneeProps = { assigneeId: string | null };

export function RowAssignee({ assigneeId }: RowAssigneeProps) {
  const { t } = useTranslation();
  const assignee = useColleague(assigneeId);
  const shortName = useColleagueName(assigneeId);
  if (!assignee) return null;

  return (
    <View
      role="img"
      aria-label={t('conversation.assignedTo', { name: assignee.name })}
      style={styles.container}
    >
      <AppText
        variant="labelSmall"
        weight="regular"
        color="onSurfaceSubtle"
        numberOfLines={1}
        style={styles.name}
      >
        {shortName}
      </AppText>
      <ColleagueAvatar user={assignee} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexDirection: 'row', gap: spacing.xsmall },
  name: { maxWidth: 72 },
});
