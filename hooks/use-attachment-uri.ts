import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getAttachmentUri, type AttachmentReference } from '@/lib/files/downloads';

/** Download `attachment` with the user's credentials. `data` is the URI of the cached copy. */
export function useAttachmentUri(
  attachment: AttachmentReference | undefined,
): UseQueryResult<string> {
  return useQuery({
    queryKey: ['attachment-uri', attachment?.id],
    queryFn: attachment ? () => getAttachmentUri(attachment) : skipToken,
    staleTime: Infinity,
  });
}
