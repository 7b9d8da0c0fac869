import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod/v3';

import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { FormPasswordField } from '@/components/ui/form-password-field';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { PasswordRequest } from '@/lib/api/generated';
import { currentPasswordSchema } from '@/lib/validation/passwords';

const passwordSchema = z.object({ password: currentPasswordSchema });

type PasswordFormProps = {
  onConfirm: (body: PasswordRequest) => Promise<unknown>;
  onDismiss: () => void;
};

function PasswordForm({ onConfirm, onDismiss }: PasswordFormProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(passwordSchema), defaultValues: { password: '' } });
  const confirmation = useMutation({
    mutationFn: onConfirm,
    meta: { isErrorHandled: true },
    onSuccess: onDismiss,
    onError: (error) => form.setError('password', { message: getErrorMessage(error) }),
  });
  const submitForm = form.handleSubmit((body) => confirmation.mutate(body));

  return (
    <>
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoFocus
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button label={t('auth.continue')} isLoading={confirmation.isPending} onPress={submitForm} />
    </>
  );
}

/** Asks for the password before a sensitive change, and closes when `onConfirm` resolves. */
export function PasswordSheet({ onConfirm, ...sheetProps }: SheetProps & PasswordFormProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet subtitle={t('auth.confirmIdentity')} {...sheetProps}>
      <PasswordForm onConfirm={onConfirm} onDismiss={sheetProps.onDismiss} />
    </BottomSheet>
  );
}
