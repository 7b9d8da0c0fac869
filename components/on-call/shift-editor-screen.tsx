import type { StaticScreenProps } from '@react-navigation/native';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColleagueAvatar } from '@/components/team/colleague-avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/date-time-field';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormOptionRow } from '@/components/ui/form-option-row';
import { FormScreen } from '@/components/ui/form-screen';
import { RowGroup } from '@/components/ui/row-group';
import { spacing } from '@/constants/theme';
import type { ShiftResponse } from '@/lib/api/generated';
import { useDirectoryStore } from '@/lib/directory/directory-store';

import { useShiftForm, type ShiftValues } from './use-shift-form';

type BoundaryFieldsProps = { control: Control<ShiftValues>; name: 'start' | 'end' };

function BoundaryFields({ control, name }: BoundaryFieldsProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const valueProps = { value: field.value, onChange: field.onChange };

  return (
    <View style={styles.boundary}>
      <DateTimeField
        {...valueProps}
        mode="date"
        label={t(`onCall.${name}Date`)}
        error={fieldState.error?.message}
        style={styles.date}
      />
      <DateTimeField
        {...valueProps}
        mode="time"
        label={t(`onCall.${name}Time`)}
        style={styles.time}
      />
    </View>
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

const styles = StyleSheet.create({
  boundary: { flexDirection: 'row', gap: spacing.small },
  date: { flex: 3 },
  time: { flex: 2 },
});
