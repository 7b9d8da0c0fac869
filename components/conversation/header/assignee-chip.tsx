import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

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
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      {assignee ? (
        <Chip
          label={getFirstName(assignee.name)}
          accessibilityLabel={t('conversation.assignedTo', { name: assignee.name })}
          leading={<ColleagueAvatar user={assignee} size={22} />}
          hasDropdown
          onPress={openSheet}
        />
      ) : (
        <Chip
          label={t(conversation.assigneeId ? 'inbox.folders.assigned' : 'conversation.assign')}
          icon="account-plus-outline"
          hasDropdown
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
