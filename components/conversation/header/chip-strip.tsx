import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { ConversationResponse } from '@/lib/api/generated';

import { AssigneeChip } from './assignee-chip';
import { FollowChip } from './follow-chip';
import { LabelsChip } from './labels-chip';
import { StatusChip } from './status-chip';

type ChipStripProps = { conversation: ConversationResponse };

export function ChipStrip({ conversation }: ChipStripProps) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <AssigneeChip conversation={conversation} />
        <FollowChip conversation={conversation} />
        <LabelsChip conversation={conversation} />
        <StatusChip conversation={conversation} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.compact,
    paddingBottom: spacing.xsmall,
    paddingHorizontal: spacing.medium,
  },
});
