import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ColleagueAvatar } from '@/components/team/colleague-avatar';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { SectionHeading } from '@/components/ui/section-heading';
import { SettingsRow } from '@/components/ui/settings-row';
import { spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useSessionUser } from '@/hooks/use-session-user';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { matchesQuery } from '@/lib/format/search-text';
import { useDraftText } from '@/lib/threads/draft-store';
import { completeMention, findMentionQuery } from '@/lib/threads/mentions';

type MentionPickerProps = {
  draftKey: string;
  /** Defaults to the end of the text. */
  cursorIndex?: number;
  onChangeText: (text: string) => void;
};

/** Lists the matching colleagues while the user types a mention. */
export function MentionPicker({
  draftKey,
  cursorIndex = Infinity,
  onChangeText,
}: MentionPickerProps) {
  const { t } = useTranslation();
  const backgroundColor = useColorTokens().background;
  const sessionUserId = useSessionUser().id;
  const activeUsers = useDirectoryStore((state) => state.users).filter((user) => user.isActive);
  const text = useDraftText(draftKey);
  const query = findMentionQuery(text, cursorIndex);
  if (query === undefined) return null;
  const matches = activeUsers.filter(
    ({ id, name }) => id !== sessionUserId && matchesQuery(name, query),
  );
  if (matches.length === 0) return null;

  return (
    <View style={[styles.container, { backgroundColor }]}>
      <Card padding="none" style={styles.card}>
        <SectionHeading title={t('thread.note.mention')} style={styles.heading} />
        <ScrollView role="menu" keyboardShouldPersistTaps="always">
          {matches.map((user, index) => (
            <View key={user.id}>
              <Divider inset={index === 0 ? 0 : 56} />
              <SettingsRow
                role="menuitem"
                leading={<ColleagueAvatar user={user} size={32} />}
                title={user.name}
                value={t(`common.roles.${user.role}`)}
                hasChevron={false}
                onPress={() => onChangeText(completeMention(text, cursorIndex, user, activeUsers))}
              />
            </View>
          ))}
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexShrink: 1,
    maxHeight: 220,
    paddingBottom: spacing.small,
    paddingHorizontal: spacing.medium,
  },
  card: { flexShrink: 1 },
  heading: {
    paddingBottom: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingTop: spacing.small,
  },
});
