const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Return an exponential delay with jitter, so that clients do not retry at the same moment. */
export function getBackoffDelay(retryCount: number): number {
  const maxDelay = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return maxDelay * (0.5 + Math.random() / 2);
}
