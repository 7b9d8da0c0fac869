import { TabBadge } from '@/components/ui/tab-badge';
import { useFolderCounts } from '@/lib/inbox/folder-counts';

/** Counts the conversations in New, whichever filters are selected. */
export function InboxTabBadge() {
  return <TabBadge count={useFolderCounts()?.new ?? 0} />;
}
