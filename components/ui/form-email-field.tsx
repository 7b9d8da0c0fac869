import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from './form-text-field';

export function FormEmailField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
