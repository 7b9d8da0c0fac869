import { useMutation } from '@tanstack/react-query';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSessionUser } from '@/hooks/use-session-user';
import { setCallbackStatus } from '@/lib/agenda/callback-actions';
import { createCallback, updateCallback, type CallbackResponse } from '@/lib/api/generated';
import { listCallbacksQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/lib/feedback/toasts';
import { formatDateTime } from '@/lib/format/dates';
import { createFieldErrorHandler } from '@/lib/validation/field-errors';

/** An empty `assigneeId` leaves the callback to anyone. */
type CallbackValues = { dueAt: Date; assigneeId: string; note: string };

export function useCallbackForm(conversationId: string, callback: CallbackResponse | undefined) {
  const { t } = useTranslation();
  const user = useSessionUser();
  const defaultValues: CallbackValues = callback
    ? {
        dueAt: new Date(callback.dueAt),
        assigneeId: callback.assigneeId ?? '',
        note: callback.note,
      }
    : { dueAt: startOfHour(addHours(new Date(), 2)), assigneeId: user.id, note: '' };
  const form = useForm({ defaultValues });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);

  function saveCallback({ dueAt, assigneeId, note }: CallbackValues) {
    const body = { dueAt: dueAt.toISOString(), assigneeId: assigneeId || null, note };
    return callback
      ? updateCallback({ path: { callback_id: callback.id }, body })
      : createCallback({ path: { conversation_id: conversationId }, body });
  }

  const save = useMutation({
    mutationFn: saveCallback,
    meta: { invalidates: [listCallbacksQueryKey()], isErrorHandled: true },
    onSuccess({ data }) {
      showToast(t('agenda.editor.saved', { time: formatDateTime(data.dueAt) }));
      leaveScreen();
    },
    onError: createFieldErrorHandler(form.setError, { callback_in_past: 'dueAt' }),
  });
  const cancellation = useMutation({
    mutationFn: (callbackId: string) => setCallbackStatus(callbackId, 'cancelled'),
    onSuccess: () => leaveScreen(),
  });
  const submitForm = form.handleSubmit((values) => save.mutate(values));
  return { control: form.control, submitForm, isSaving: save.isPending, cancellation };
}
