import { useDirectoryStore } from '@/lib/directory/directory-store';

/** The timeout of a request for which the server makes several calls to the language model. */
export const INFERENCE_TIMEOUT_MS = 120_000;

/** Whether the server is known to have no language model. */
export function useIsAssistantMissing(): boolean {
  return useDirectoryStore((state) => state.capabilities?.assistant === false);
}
