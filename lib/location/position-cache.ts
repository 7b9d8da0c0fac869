import { listPositionsQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';

export function invalidatePositions(): void {
  void queryClient.invalidateQueries({ queryKey: listPositionsQueryKey() });
}

export function removeCachedPositions(): void {
  queryClient.removeQueries({ queryKey: listPositionsQueryKey() });
}
