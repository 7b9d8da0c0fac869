import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { hasErrorCode } from '@/lib/api/api-error';
import { getErrorMessage, showErrorToast } from '@/lib/api/error-messages';
import {
  createLabel,
  deleteLabel,
  updateLabel,
  type LabelColour,
  type LabelRequest,
  type LabelResponse,
} from '@/lib/api/generated';
import { listLabelsQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { confirmAction } from '@/lib/feedback/dialogs';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';
import { updateConversationLabel } from '@/lib/inbox/conversation-actions';
import { requiredTextSchema } from '@/lib/validation/fields';

const MAX_NAME_LENGTH = 40;

const labelSchema = z.object({
  name: requiredTextSchema.max(
    MAX_NAME_LENGTH,
    i18n.t('labels.nameTooLong', { maxLength: MAX_NAME_LENGTH }),
  ),
  colour: z.custom<LabelColour>(),
});

/** Without `label`, the form creates one, and applies it to `conversationId` if that is given. */
export type LabelEditorParams = { label?: LabelResponse; conversationId?: string };

async function saveLabel(
  { label, conversationId }: LabelEditorParams,
  body: LabelRequest,
): Promise<void> {
  const { data } = await (label
    ? updateLabel({ path: { label_id: label.id }, body })
    : createLabel({ body }));
  if (conversationId)
    await updateConversationLabel(conversationId, data.id, true).catch(showErrorToast);
}

export function useLabelForm(params: LabelEditorParams) {
  const form = useForm({
    resolver: zodResolver(labelSchema),
    defaultValues: { name: params.label?.name ?? '', colour: params.label?.colour ?? 'blue' },
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const invalidates = [listLabelsQueryKey()];

  const saving = useMutation({
    mutationFn: (body: LabelRequest) => saveLabel(params, body),
    meta: { invalidates, isErrorHandled: true },
    onSuccess: () => leaveScreen(),
    onError(error) {
      if (hasErrorCode(error, 'label_name_taken'))
        form.setError('name', { message: getErrorMessage(error) });
    },
  });
  const deletion = useMutation({
    mutationFn: (labelId: string) => deleteLabel({ path: { label_id: labelId } }),
    meta: { invalidates },
    onSuccess() {
      showToast(i18n.t('labels.delete.done'));
      leaveScreen();
    },
  });

  async function confirmDeletion({ id, name }: LabelResponse) {
    const isConfirmed = await confirmAction({
      icon: 'delete-outline',
      title: i18n.t('labels.delete.title', { name }),
      message: i18n.t('labels.delete.message'),
      confirmLabel: i18n.t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  return {
    form,
    submitForm: form.handleSubmit((body) => saving.mutate(body)),
    isSaving: saving.isPending,
    saveError: hasErrorCode(saving.error, 'label_name_taken') ? null : saving.error,
    confirmDeletion,
    isDeleting: deletion.isPending,
  };
}
