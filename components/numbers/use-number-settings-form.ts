import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { NumberResponse, NumberSettingsRequest } from '@/lib/api/generated';
import {
  listNumbersQueryKey,
  updateNumberMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';

function getSettings(number: NumberResponse): NumberSettingsRequest {
  return {
    name: number.name ?? '',
    country: number.country,
    language: number.language,
    timezone: number.timezone,
    aiMode: number.aiMode,
    companyDetailsId: number.companyDetailsId,
    outOfHoursTemplateId: number.outOfHoursTemplateId,
  };
}

export function useNumberSettingsForm(number: NumberResponse) {
  const { control, formState, handleSubmit } = useForm({ defaultValues: getSettings(number) });
  const { leaveScreen } = useDiscardGuard(formState.isDirty);
  const save = useMutation({
    ...updateNumberMutation(),
    meta: { invalidates: [listNumbersQueryKey()] },
    onSuccess() {
      showToast(i18n.t('common.saved'));
      leaveScreen();
    },
  });
  const submitForm = handleSubmit((settings) => {
    const body = { ...settings, name: settings.name?.trim() || null };
    save.mutate({ path: { number_id: number.id }, body });
  });

  return { control, submitForm, isDirty: formState.isDirty, isSaving: save.isPending };
}
