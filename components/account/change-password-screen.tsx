import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormPasswordField } from '@/components/ui/form-password-field';
import { FormScreen } from '@/components/ui/form-screen';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { changePasswordMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/lib/feedback/toasts';
import { createFieldErrorHandler } from '@/lib/validation/field-errors';
import { currentPasswordSchema, newPasswordSchema } from '@/lib/validation/passwords';

import { NewPasswordField } from './new-password-field';

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const change = useMutation({
    ...changePasswordMutation(),
    meta: { isErrorHandled: true },
    onError: createFieldErrorHandler(form.setError, { incorrect_password: 'currentPassword' }),
    onSuccess() {
      showToast(t('account.password.changed'));
      leaveScreen();
    },
  });
  const submitForm = form.handleSubmit((body) => change.mutate({ body }));

  return (
    <FormScreen
      title={t('account.password.title')}
      footer={<Button label={t('common.save')} isLoading={change.isPending} onPress={submitForm} />}
    >
      <Card padding="form">
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.password.current')}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={submitForm} />
      </Card>
      <Banner tone="neutral" icon="devices" title={t('account.password.consequence')} />
    </FormScreen>
  );
}
