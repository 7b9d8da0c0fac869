import { Avatar } from '@/components/ui/avatar';
import { useAttachmentUri } from '@/hooks/use-attachment-uri';
import type { UserResponse } from '@/lib/api/generated';

type ColleagueAvatarProps = { user: Pick<UserResponse, 'id' | 'name' | 'avatarId'>; size?: number };

export function ColleagueAvatar({ user: { id, name, avatarId }, size }: ColleagueAvatarProps) {
  const uri = useAttachmentUri(avatarId ? { id: avatarId } : undefined).data;
  return <Avatar personId={id} name={name} size={size} photo={uri ? { uri } : undefined} />;
}
