import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ColleagueAvatar } from '@/components/team/colleague-avatar';
import { Chip } from '@/components/ui/chip';
import type { ConversationResponse } from '@/lib/api/generated';
import { useColleague } from '@/lib/directory/directory-store';
import { getFirstName } from '@/lib/format/names';

import { AssigneeSheet } from './assignee-sheet';

type AssigneeChipProps = { conversation: ConversationResponse };

export function AssigneeChip({ conversation }: AssigneeChipProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const assignee = useColleague(conversation.assigneeId);

  function openSheet() {
    setIsSheetVisible(true);
  }

  return (
    <>
      {assignee ? (
        <Chip
          label={getFirstName(assignee.name)}
          accessibilityLabel={t('conversation.assignedTo', { name: assignee.name })}
          leading={<ColleagueAvatar user={assignee} size={22} />}
          isCompact
          style={styles.chip}
          onPress={openSheet}
        />
      ) : (
        <Chip
          label={t(conversation.assigneeId ? 'inbox.folders.assigned' : 'conversation.assign')}
          icon="account-plus-outline"
          isCompact
          style={styles.chip}
          onPress={openSheet}
        />
      )}
      <AssigneeSheet
        conversation={conversation}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 0, maxWidth: 112 },
});
