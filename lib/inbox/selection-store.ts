import { create } from 'zustand';

import { registerCache } from '@/lib/cache/persistence';
import { useBusinessNumber, useLabel } from '@/lib/directory/directory-store';

import type { InboxQuery } from './folders';

const useSelectionStore = create<InboxQuery>(() => ({ folder: 'new' }));

registerCache('inbox-selection', useSelectionStore);

export function updateInboxQuery(changes: Partial<InboxQuery>): void {
  useSelectionStore.setState(changes);
}

/** Return the selected folder and filters, without a number or label that no longer exists. */
export function useInboxQuery(): InboxQuery {
  const { folder, numberId, labelId } = useSelectionStore();
  return { folder, numberId: useBusinessNumber(numberId)?.id, labelId: useLabel(labelId)?.id };
}
