import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useForm } from 'react-hook-form';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { createClosure, updateClosure, type ClosureResponse } from '@/lib/api/generated';
import {
  deleteClosureMutation,
  listClosuresQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';

type ClosureValues = { name: string; date: Date; lastDate: Date; numberIds: string[] | null };

export function useClosureForm(closure: ClosureResponse | undefined) {
  const form = useForm<ClosureValues>({
    defaultValues: {
      name: closure?.name ?? '',
      date: closure ? parseISO(closure.date) : startOfTomorrow(),
      lastDate: closure ? parseISO(closure.lastDate) : startOfTomorrow(),
      numberIds: closure?.numberIds ?? null,
    },
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const options = {
    meta: { invalidates: [listClosuresQueryKey()] },
    onSuccess: () => leaveScreen(),
  };

  function saveClosure({ name, date, lastDate, numberIds }: ClosureValues) {
    const body = {
      name: name.trim() || null,
      date: lightFormat(date, 'yyyy-MM-dd'),
      lastDate: lightFormat(max([date, lastDate]), 'yyyy-MM-dd'),
      numberIds,
    };
    return closure
      ? updateClosure({ path: { closure_id: closure.id }, body })
      : createClosure({ body });
  }

  const save = useMutation({ mutationFn: saveClosure, ...options });
  const deletion = useMutation({ ...deleteClosureMutation(), ...options });
  const submitForm = form.handleSubmit((values) => save.mutate(values));
  return { form, submitForm, isSaving: save.isPending, deletion };
}
