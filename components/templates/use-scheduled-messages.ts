import { useQuery } from '@tanstack/react-query';

import type { ScheduledMessageResponse } from '@/lib/api/generated';
import { listScheduledMessagesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useInvalidateOnEvents } from '@/lib/realtime/query-invalidation';

export function useScheduledMessages(conversationId: string): ScheduledMessageResponse[] {
  const options = listScheduledMessagesOptions({ path: { conversation_id: conversationId } });
  useInvalidateOnEvents(['schedule.updated'], options.queryKey);
  return useQuery(options).data?.items ?? [];
}
