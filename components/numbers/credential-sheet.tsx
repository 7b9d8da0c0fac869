import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { AppText } from '@/components/ui/app-text';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { FormPasswordField } from '@/components/ui/form-password-field';
import { getErrorMessage } from '@/lib/api/error-messages';
import {
  listNumbersQueryKey,
  reconnectNumberMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/lib/feedback/toasts';

import { accessTokenSchema, CREDENTIAL_INPUT_PROPS, pinSchema } from './credential-fields';

export type NumberCredential = 'accessToken' | 'pin';

type CredentialFormProps = {
  numberId: string;
  credential: NumberCredential;
  onDismiss: () => void;
};

function CredentialForm({ numberId, credential, onDismiss }: CredentialFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(
      z.object({ value: credential === 'pin' ? pinSchema : accessTokenSchema }),
    ),
    defaultValues: { value: '' },
  });
  const reconnection = useMutation({
    ...reconnectNumberMutation(),
    meta: { invalidates: [listNumbersQueryKey()], isErrorHandled: true },
    onError: (error) => form.setError('value', { message: getErrorMessage(error) }),
    onSuccess({ errorCode }) {
      if (errorCode) showToast(t(`numbers.errors.${errorCode}`), { type: 'error' });
      else showToast(t('common.saved'));
      onDismiss();
    },
  });
  const submitForm = form.handleSubmit(({ value }) =>
    reconnection.mutate({ path: { number_id: numberId }, body: { [credential]: value } }),
  );

  return (
    <>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t(`numbers.${credential}.help`)}
      </AppText>
      <FormPasswordField
        control={form.control}
        name="value"
        label={t(`numbers.${credential}.label`)}
        onSubmitEditing={submitForm}
        {...CREDENTIAL_INPUT_PROPS[credential]}
      />
      <Button
        label={t('numbers.connect')}
        isLoading={reconnection.isPending}
        onPress={submitForm}
      />
    </>
  );
}

type CredentialSheetProps = CredentialFormProps & { isVisible: boolean };

export function CredentialSheet({ isVisible, ...formProps }: CredentialSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      title={t(`numbers.${formProps.credential}.action`)}
      isVisible={isVisible}
      onDismiss={formProps.onDismiss}
    >
      <CredentialForm {...formProps} />
    </BottomSheet>
  );
}
