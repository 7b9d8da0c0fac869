import type { CallSettingsResponse, NumberResponse } from '@/lib/api/generated';
import { useDirectoryStore } from '@/lib/directory/directory-store';

/** Whether the server is known to have no call gateway. */
export function useIsCallGatewayMissing(): boolean {
  return useDirectoryStore((state) => state.capabilities?.calls === false);
}

export function filterRegisteredNumbers(
  numbers: NumberResponse[],
  settings: CallSettingsResponse | undefined,
): NumberResponse[] {
  return numbers.filter(({ id }) => settings?.registeredNumberIds.includes(id));
}
