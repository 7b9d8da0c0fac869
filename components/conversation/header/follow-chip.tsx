import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { useSessionUser } from '@/hooks/use-session-user';
import { showErrorToast } from '@/lib/api/error-messages';
import type { ConversationResponse } from '@/lib/api/generated';
import { updateFollowing } from '@/lib/inbox/conversation-actions';

type FollowChipProps = { conversation: ConversationResponse };

export function FollowChip({ conversation: { id, followerIds } }: FollowChipProps) {
  const { t } = useTranslation();
  const isFollowing = followerIds.includes(useSessionUser().id);

  return (
    <Chip
      label={t(isFollowing ? 'thread.following' : 'thread.follow')}
      icon={isFollowing ? 'bell' : 'bell-outline'}
      variant={isFollowing ? 'tonal' : 'outlined'}
      onPress={() => updateFollowing(id, !isFollowing).catch(showErrorToast)}
    />
  );
}
