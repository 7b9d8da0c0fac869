import { TabBadge } from '@/components/ui/tab-badge';

import { useUnseenCallCounts } from '../use-unseen-calls';

export function CallsTabBadge() {
  return <TabBadge count={useUnseenCallCounts().missed} />;
}
