import { useQuery } from '@tanstack/react-query';

import type { Option } from '@/components/ui/option-sheet';
import { listTimezonesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export function formatTimezone(timezone: string): string {
  return timezone.replaceAll('_', ' ');
}

/** Return the server's timezones, or only `currentTimezone` until they have loaded. */
export function useTimezoneOptions(currentTimezone: string): Option<string>[] {
  const { data } = useQuery({ ...listTimezonesOptions(), staleTime: Infinity });
  const timezones = data?.items ?? [currentTimezone];
  return timezones.map((value) => ({ value, title: formatTimezone(value) }));
}
