import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { ContactResponse } from '@/lib/api/generated';
import { updateContactMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';

const MAX_TEXT_LENGTH = 200;

const textSchema = z
  .string()
  .trim()
  .max(MAX_TEXT_LENGTH, i18n.t('contacts.tooLong', { maxLength: MAX_TEXT_LENGTH }));
const contactSchema = z.object({
  name: textSchema,
  address: textSchema,
  language: z.string(),
  isOptedOut: z.boolean(),
});

export function useContactForm({ id, name, address, language, isOptedOut }: ContactResponse) {
  const form = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: { name: name ?? '', address: address ?? '', language, isOptedOut },
  });
  const { isDirty, dirtyFields } = form.formState;
  const { leaveScreen } = useDiscardGuard(isDirty);
  const saving = useMutation({
    ...updateContactMutation(),
    meta: { invalidates: [['conversation']], isErrorHandled: true },
    onSuccess() {
      showToast(i18n.t('common.saved'));
      leaveScreen();
    },
  });

  // Only changed fields are sent, so that an untouched name keeps following the WhatsApp profile.
  const submitForm = form.handleSubmit((values) => {
    const changes = Object.entries(values).filter(([fieldName]) =>
      Reflect.get(dirtyFields, fieldName),
    );
    saving.mutate({ path: { contact_id: id }, body: Object.fromEntries(changes) });
  });

  return { form, submitForm, isDirty, isSaving: saving.isPending, saveError: saving.error };
}
