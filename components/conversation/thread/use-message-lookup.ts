import { useEffect } from 'react';

import type { StoreLoader } from '@/hooks/use-store-loader';
import type { MessageResponse } from '@/lib/api/generated';

/** Load older pages until `messages` includes `messageId`. Returns true while that is in progress. */
export function useMessageLookup(
  messageId: string | undefined,
  messages: MessageResponse[],
  olderPageLoader: StoreLoader | undefined,
): boolean {
  const isMissing = messageId !== undefined && !messages.some(({ id }) => id === messageId);
  const isInProgress = isMissing && olderPageLoader !== undefined && !olderPageLoader.error;

  useEffect(() => {
    if (isInProgress && !olderPageLoader.isReloading) olderPageLoader.reload();
  }, [isInProgress, olderPageLoader]);

  return isInProgress;
}
