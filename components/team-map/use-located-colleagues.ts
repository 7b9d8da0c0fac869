import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useCurrentTime } from '@/hooks/use-current-time';
import { listPositionsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { listLocatedColleagues } from '@/lib/location/positions';

const REFRESH_INTERVAL_MS = 10_000;
// The list must work offline for as long as a position can be visible.
const CACHE_LIFETIME_MS = 2 * 3_600_000;

/** Poll the positions while the screen is focused. They are cached in memory only. */
export function useLocatedColleagues() {
  const isFocused = useIsFocused();
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const users = useDirectoryStore((state) => state.users);
  const { data, error, isFetching, refetch } = useQuery({
    ...listPositionsOptions(),
    enabled: isFocused,
    gcTime: CACHE_LIFETIME_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  return {
    data: data && listLocatedColleagues(data.items, users, now),
    error,
    isFetching,
    refetch,
  };
}
