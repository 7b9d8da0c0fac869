import type { ServerFrame } from '@/lib/api/generated';
import { startSyncGeneration, useSyncStore } from '@/lib/cache/sync-store';

import { publishEvent } from './events';
import { invalidateQueries } from './query-invalidation';

/** Pass `frame` to its subscribers, and only then advance lastEventId. */
export function applyFrame(frame: ServerFrame): void {
  // Without a lastEventId nothing is replayed, so earlier responses may lack changes.
  if (frame.type === 'sync.reset' || useSyncStore.getState().lastEventId === undefined) {
    startSyncGeneration();
    void invalidateQueries();
  } else if (frame.type === 'sync.ready') {
    void invalidateQueries({ predicate: (query) => query.state.fetchFailureCount > 0 });
  }

  publishEvent(frame);

  if ('id' in frame) useSyncStore.setState({ lastEventId: frame.id });
  if (frame.type === 'sync.ready') useSyncStore.setState({ lastEventId: frame.lastEventId });
  useSyncStore.setState({ syncedAt: Date.now() });
}
