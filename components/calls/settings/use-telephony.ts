import { useQuery } from '@tanstack/react-query';

import { getTelephonyOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useInvalidateOnEvents } from '@/lib/realtime/query-invalidation';

/** The SIP account and the greeting of `numberId`, which follow the server's changes. */
export function useTelephony(numberId: string) {
  const options = getTelephonyOptions({ path: { number_id: numberId } });
  useInvalidateOnEvents(['telephony.updated'], options.queryKey);
  return useQuery(options);
}
