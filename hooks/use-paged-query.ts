import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

type PageResponse<Item> = { data: { items: Item[]; nextCursor: string | null } };

/** Load a list page by page. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<PageResponse<Item>>,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam || undefined)).data,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
