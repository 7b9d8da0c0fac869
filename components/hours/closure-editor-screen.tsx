import type { StaticScreenProps } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/date-time-field';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import type { ClosureResponse } from '@/lib/api/generated';
import { MAX_NAME_LENGTH } from '@/lib/validation/fields';

import { ClosureNumbersSection } from './closure-numbers-section';
import { useClosureForm } from './use-closure-form';

type ClosureEditorScreenProps = StaticScreenProps<{ closure?: ClosureResponse }>;

export function ClosureEditorScreen({ route }: ClosureEditorScreenProps) {
  const { t } = useTranslation();
  const { closure } = route.params;
  const { form, submitForm, isSaving, deletion } = useClosureForm(closure);
  const { control } = form;
  const firstDate = useController({ control, name: 'date' }).field;
  const lastDate = useController({ control, name: 'lastDate' }).field;
  const numberIds = useController({ control, name: 'numberIds' }).field;

  function changeFirstDate(date: Date) {
    if (date > lastDate.value || isSameDay(firstDate.value, lastDate.value))
      lastDate.onChange(date);
    firstDate.onChange(date);
  }

  return (
    <FormScreen
      title={t(closure ? 'hours.closures.edit' : 'hours.closures.add')}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
      actions={
        closure && (
          <DeleteButton
            question={t('hours.closures.deletion', { returnObjects: true })}
            isLoading={deletion.isPending}
            onConfirm={() => deletion.mutate({ path: { closure_id: closure.id } })}
          />
        )
      }
    >
      <Card padding="form">
        <FormTextField
          control={control}
          name="name"
          label={t('hours.closures.name')}
          placeholder={t('hours.closures.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
        />
        <DateTimeField
          mode="date"
          label={t('hours.closures.firstDay')}
          minimumDate={new Date()}
          value={firstDate.value}
          onChange={changeFirstDate}
        />
        <DateTimeField
          mode="date"
          label={t('hours.closures.lastDay')}
          minimumDate={firstDate.value}
          value={lastDate.value}
          onChange={lastDate.onChange}
        />
      </Card>
      <ClosureNumbersSection value={numberIds.value} onChange={numberIds.onChange} />
    </FormScreen>
  );
}
