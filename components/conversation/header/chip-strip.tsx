import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { ConversationResponse } from '@/lib/api/generated';

import { AssigneeChip } from './assignee-chip';
import { FollowChip } from './follow-chip';
import { LabelsChip } from './labels-chip';
import { StatusChip } from './status-chip';

type ChipStripProps = { conversation: ConversationResponse };

export function ChipStrip({ conversation }: ChipStripProps) {
  return (
    <View style={styles.strip}>
      <AssigneeChip conversation={conversation} />
      <FollowChip conversation={conversation} />
      <LabelsChip conversation={conversation} />
      <View style={styles.status}>
        <StatusChip conversation={conversation} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: spacing.compact,
    paddingBottom: spacing.xsmall,
    paddingHorizontal: spacing.medium,
  },
  status: { marginLeft: 'auto' },
});
