import { getSyncGeneration } from './sync-store';

/** The part of a newest-first list that is cached without gaps. */
export type LoadedRange = {
  /** The sort key of the oldest loaded item, or null if the whole list is loaded. */
  oldestSortKey: string | null;
  nextCursor: string | null;
  /** The sync generation of the fetch, or null if the range was read from storage. */
  generation: number | null;
};

/** Build a key whose string order equals the server's order of (`timestamp`, `id`). */
export function buildSortKey(timestamp: string, id: string): string {
  // Date would drop the microseconds. Without "Z", a whole second sorts before its fractions.
  return `${timestamp.replace('Z', '')} ${id}`;
}

export function sortNewestFirst<Item>(items: Item[], getSortKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, sortKey: getSortKey(item) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? 1 : -1))
    .map(({ item }) => item);
}

export function isInRange(sortKey: string, { oldestSortKey }: LoadedRange): boolean {
  return oldestSortKey === null || sortKey >= oldestSortKey;
}

/** Whether events have kept `range` up to date since it was fetched. */
export function isRangeCurrent(range: LoadedRange | undefined): boolean {
  return range?.generation === getSyncGeneration();
}

/** Return the range from the newest item of the list to the last item of `page`. */
export function getPageRange<Item>(
  { items, nextCursor }: { items: Item[]; nextCursor: string | null },
  getSortKey: (item: Item) => string,
): LoadedRange {
  const oldestItem = items.at(-1);
  const oldestSortKey = nextCursor && oldestItem ? getSortKey(oldestItem) : null;
  return { oldestSortKey, nextCursor, generation: getSyncGeneration() };
}

/** Limit `range` and its newest-first `items` to `maxCount` items, for storage. */
export function truncateRange<Item>(
  { range, items }: { range: LoadedRange; items: Item[] },
  maxCount: number,
  getSortKey: (item: Item) => string,
): { range: LoadedRange; items: Item[] } {
  const lastItem = items.length > maxCount ? items[maxCount - 1] : undefined;
  const oldestSortKey = lastItem ? getSortKey(lastItem) : range.oldestSortKey;
  return {
    range: { oldestSortKey, nextCursor: null, generation: null },
    items: items.slice(0, maxCount),
  };
}
