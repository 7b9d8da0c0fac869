import type { StaticScreenProps } from '@react-navigation/native';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ColleagueAvatar } from '@/components/team/colleague-avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DateTimeFields } from '@/components/ui/date-time-fields';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormOptionRow } from '@/components/ui/form-option-row';
import { FormScreen } from '@/components/ui/form-screen';
import { RowGroup } from '@/components/ui/row-group';
import type { ShiftResponse } from '@/lib/api/generated';
import { useDirectoryStore } from '@/lib/directory/directory-store';

import { useShiftForm, type ShiftValues } from './use-shift-form';

type BoundaryFieldsProps = { control: Control<ShiftValues>; name: 'start' | 'end' };

function BoundaryFields({ control, name }: BoundaryFieldsProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });

  return (
    <DateTimeFields
      dateLabel={t(`onCall.${name}Date`)}
      timeLabel={t(`onCall.${name}Time`)}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

type ShiftEditorScreenProps = StaticScreenProps<{ shift?: ShiftResponse }>;

export function ShiftEditorScreen({ route }: ShiftEditorScreenProps) {
  const { t } = useTranslation();
  const { shift } = route.params;
  const { control, submitForm, isSaving, deletion } = useShiftForm(shift);
  const users = useDirectoryStore((state) => state.users);
  const userOptions = users
    .filter((user) => user.isActive)
    .map((user) => ({
      value: user.id,
      title: user.name,
      leading: <ColleagueAvatar user={user} size={32} />,
    }));

  return (
    <FormScreen
      title={t(shift ? 'onCall.edit' : 'onCall.add')}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
      actions={
        shift && (
          <DeleteButton
            question={{ title: t('onCall.deleteQuestion') }}
            isLoading={deletion.isPending}
            onConfirm={() => deletion.mutate({ path: { shift_id: shift.id } })}
          />
        )
      }
    >
      <RowGroup>
        <FormOptionRow
          control={control}
          name="userId"
          icon="account-outline"
          title={t('onCall.colleague')}
          options={userOptions}
        />
      </RowGroup>
      <Card padding="form">
        <BoundaryFields control={control} name="start" />
        <BoundaryFields control={control} name="end" />
      </Card>
    </FormScreen>
  );
}
