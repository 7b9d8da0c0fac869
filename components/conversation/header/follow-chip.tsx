import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useSessionUser } from '@/hooks/use-session-user';
import { showErrorToast } from '@/lib/api/error-messages';
import type { ConversationResponse } from '@/lib/api/generated';
import { updateFollowing } from '@/lib/inbox/conversation-actions';

/** The screen width, in points at the default text size, at which all four chips fit. */
const MIN_WIDTH_FOR_LABEL = 390;

type FollowChipProps = { conversation: ConversationResponse };

export function FollowChip({ conversation: { id, followerIds } }: FollowChipProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isFollowing = followerIds.includes(useSessionUser().id);

  return (
    <Chip
      label={t(isFollowing ? 'thread.following' : 'thread.follow')}
      icon={isFollowing ? 'bell' : 'bell-outline'}
      variant={isFollowing ? 'tonal' : 'outlined'}
      isCompact
      isLabelHidden={width / fontScale < MIN_WIDTH_FOR_LABEL}
      style={styles.chip}
      onPress={() => updateFollowing(id, !isFollowing).catch(showErrorToast)}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 0 },
});
