import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { OptionRow, type OptionRowProps } from './option-row';

type FormOptionRowProps<Values extends FieldValues, Output> = Omit<
  OptionRowProps<string | null>,
  'value' | 'onChange'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** An OptionRow bound to the react-hook-form field `name`. */
export function FormOptionRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormOptionRowProps<Values, Output>) {
  const { value, onChange } = useController({ control, name }).field;
  return <OptionRow {...rowProps} value={value} onChange={onChange} />;
}
