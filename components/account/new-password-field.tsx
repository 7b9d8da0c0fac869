import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPasswordField } from '@/components/ui/form-password-field';
import type { FormTextFieldProps } from '@/components/ui/form-text-field';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();

  return (
    <FormPasswordField
      label={t('auth.newPassword')}
      hint={t('auth.passwordRule')}
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}
