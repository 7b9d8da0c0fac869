import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

export type StoreLoader = {
  error: Error | null;
  /** True only during a `reload` call, and not during an automatic refetch. */
  isReloading: boolean;
  reload: () => void;
};

/**
 * Run `loadIntoStore` as a query: on mount, on reconnect, on return to the foreground and after
 * missed events. With `isManual`, only `reload` runs it.
 */
export function useStoreLoader(
  queryKey: QueryKey,
  loadIntoStore: () => Promise<void>,
  { isManual = false } = {},
): StoreLoader {
  const [isReloading, setIsReloading] = useState(false);
  const { error, refetch } = useQuery({
    queryKey,
    queryFn: () => loadIntoStore().then(() => null),
    enabled: !isManual,
  });

  function reloadStore() {
    setIsReloading(true);
    void refetch({ cancelRefetch: false }).finally(() => setIsReloading(false));
  }

  return { error, isReloading, reload: reloadStore };
}
