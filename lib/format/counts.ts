const MAX_DISPLAYED_COUNT = 99;

/** "7", or "99+" above 99. */
export function formatCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}
