import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { TelephonySection } from '@/components/calls/settings/telephony-section';
import { OutOfHoursSection } from '@/components/templates/out-of-hours-section';
import { Button } from '@/components/ui/button';
import { FormScreen } from '@/components/ui/form-screen';
import { ListSkeleton } from '@/components/ui/list-skeleton';
import { QueryScreen } from '@/components/ui/query-screen';
import { RowGroup } from '@/components/ui/row-group';
import type { NumberResponse } from '@/lib/api/generated';
import { listNumbersOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { AiModeSection } from './ai-mode-section';
import { ConnectionSection } from './connection-section';
import { NumberDetailsSection } from './number-details-section';
import { NumberProblem } from './number-problem';
import { NumberRow } from './number-row';
import { useNumberSettingsForm } from './use-number-settings-form';

type NumberSettingsFormProps = { number: NumberResponse };

function NumberSettingsForm({ number }: NumberSettingsFormProps) {
  const { t } = useTranslation();
  const { control, submitForm, isDirty, isSaving } = useNumberSettingsForm(number);

  return (
    <FormScreen
      title={t('numbers.settings')}
      actions={
        <Button
          variant="text"
          label={t('common.save')}
          isDisabled={!isDirty}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <RowGroup>
        <NumberRow number={number} />
      </RowGroup>
      {number.status !== 'active' && <NumberProblem number={number} />}
      <AiModeSection control={control} />
      <NumberDetailsSection control={control} number={number} />
      <OutOfHoursSection control={control} number={number} />
      <TelephonySection numberId={number.id} />
      {number.status !== 'unlinked' && <ConnectionSection numberId={number.id} />}
    </FormScreen>
  );
}

type NumberSettingsScreenProps = StaticScreenProps<{ numberId: string }>;

export function NumberSettingsScreen({ route }: NumberSettingsScreenProps) {
  const { t } = useTranslation();
  const query = useQuery(listNumbersOptions());
  const number = query.data?.items.find(({ id }) => id === route.params.numberId);

  if (number) return <NumberSettingsForm number={number} />;
  return (
    <QueryScreen title={t('numbers.settings')} query={query} errorTitle={t('numbers.loadFailed')}>
      {() => <ListSkeleton />}
    </QueryScreen>
  );
}
