import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { addWeeks } from 'date-fns/addWeeks';
import { isFuture } from 'date-fns/isFuture';
import { startOfHour } from 'date-fns/startOfHour';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSessionUser } from '@/hooks/use-session-user';
import { createShift, updateShift, type ShiftResponse } from '@/lib/api/generated';
import {
  deleteShiftMutation,
  listShiftsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { i18n } from '@/lib/i18n';

const shiftSchema = z
  .object({
    userId: z.string(),
    start: z.date(),
    end: z.date().refine(isFuture, i18n.t('onCall.endInPast')),
  })
  .refine(({ start, end }) => start < end, {
    path: ['end'],
    message: i18n.t('onCall.endBeforeStart'),
  });

export type ShiftValues = z.infer<typeof shiftSchema>;

export function useShiftForm(shift: ShiftResponse | undefined) {
  const user = useSessionUser();
  const start = shift ? new Date(shift.start) : startOfHour(new Date());
  const end = shift ? new Date(shift.end) : addWeeks(start, 1);
  const form = useForm({
    resolver: zodResolver(shiftSchema),
    defaultValues: { userId: shift?.userId ?? user.id, start, end },
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const options = { meta: { invalidates: [listShiftsQueryKey()] }, onSuccess: () => leaveScreen() };

  function saveShift(values: ShiftValues) {
    const body = { ...values, start: values.start.toISOString(), end: values.end.toISOString() };
    return shift ? updateShift({ path: { shift_id: shift.id }, body }) : createShift({ body });
  }

  const save = useMutation({ mutationFn: saveShift, ...options });
  const deletion = useMutation({ ...deleteShiftMutation(), ...options });
  const submitForm = form.handleSubmit((values) => save.mutate(values));
  return { control: form.control, submitForm, isSaving: save.isPending, deletion };
}
