import { useMutation, useQuery } from '@tanstack/react-query';

import {
  deleteContactPoint,
  saveContactPoint,
  type ContactPointRequest,
} from '@/lib/api/generated';
import { getContactPointOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';
import { invalidateQueries } from '@/lib/realtime/query-invalidation';

export function useContactPoint(contactId: string) {
  const path = { contact_id: contactId };
  const queryOptions = getContactPointOptions({ path });
  const savedPoint = useQuery(queryOptions).data?.point;
  const update = useMutation({
    async mutationFn(body: ContactPointRequest | null) {
      await (body ? saveContactPoint({ path, body }) : deleteContactPoint({ path }));
      await invalidateQueries({ queryKey: queryOptions.queryKey });
    },
  });

  /** Replace the saved point, or delete it if `request` is null. */
  function updatePoint(request: ContactPointRequest | null) {
    const message = i18n.t(request ? 'teamMap.point.saved' : 'teamMap.point.removed');
    const onUndo = savedPoint ? () => update.mutate(savedPoint) : undefined;
    update.mutate(request, { onSuccess: () => showToast(message, { onUndo }) });
  }

  return { savedPoint, updatePoint, isUpdating: update.isPending };
}
