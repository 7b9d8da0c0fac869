import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';

import { listTemplates, type TemplateResponse } from '@/lib/api/generated';
import { registerCache } from '@/lib/cache/persistence';
import { invalidateOnEvents } from '@/lib/realtime/query-invalidation';

export const TEMPLATES_QUERY_KEY = ['templates'];
const MAX_CACHED_COUNT = 250;

const useTemplateStore = create<{ templates?: TemplateResponse[] }>(() => ({
  templates: undefined,
}));

registerCache('templates', useTemplateStore, ({ templates }) => ({
  templates: templates?.slice(0, MAX_CACHED_COUNT),
}));
invalidateOnEvents(['template.updated', 'template.deleted'], TEMPLATES_QUERY_KEY);

/** The organisation's templates. They stay on the phone, so that one can be chosen offline. */
export function useTemplates() {
  const { error, isFetching, refetch } = useQuery({
    queryKey: TEMPLATES_QUERY_KEY,
    staleTime: Infinity,
    async queryFn({ signal }) {
      const { data } = await listTemplates({ signal });
      useTemplateStore.setState({ templates: data.items });
      return null;
    },
  });
  return { data: useTemplateStore((state) => state.templates), error, isFetching, refetch };
}
