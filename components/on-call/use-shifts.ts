import { useQuery } from '@tanstack/react-query';
import { isAfter } from 'date-fns/isAfter';

import { useCurrentTime } from '@/hooks/use-current-time';
import {
  listShiftsOptions,
  listShiftsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { useInvalidateOnEvents } from '@/lib/realtime/query-invalidation';

export function useShifts() {
  const query = useQuery(listShiftsOptions());
  const now = useCurrentTime();
  useInvalidateOnEvents(['shifts.updated'], listShiftsQueryKey());
  const shifts = query.data?.items.filter((shift) => isAfter(shift.end, now)) ?? [];

  return {
    query,
    currentShifts: shifts.filter((shift) => !isAfter(shift.start, now)),
    upcomingShifts: shifts.filter((shift) => isAfter(shift.start, now)),
  };
}
