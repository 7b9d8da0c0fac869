import { showErrorToast } from '@/lib/api/error-messages';
import { updateCallback, type CallbackStatus } from '@/lib/api/generated';
import { listCallbacksQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { playHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';
import { invalidateQueries } from '@/lib/realtime/query-invalidation';

/** Set the status. Completing or cancelling a callback offers Undo. */
export async function setCallbackStatus(callbackId: string, status: CallbackStatus): Promise<void> {
  await updateCallback({ path: { callback_id: callbackId }, body: { status } });
  void invalidateQueries({ queryKey: listCallbacksQueryKey() });
  if (status === 'booked') return;
  if (status === 'done') playHaptic('success');
  showToast(i18n.t(status === 'done' ? 'agenda.markedDone' : 'agenda.editor.cancelled'), {
    onUndo: () => setCallbackStatus(callbackId, 'booked').catch(showErrorToast),
  });
}
