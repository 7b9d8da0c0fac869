import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormPasswordField } from '@/components/ui/form-password-field';
import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';
import { StepHeading } from '@/components/ui/step-heading';
import { Tag } from '@/components/ui/tag';
import { formatPhoneNumber } from '@/lib/format/phone-numbers';

import { CREDENTIAL_INPUT_PROPS } from './credential-fields';
import type { LinkNumberForm } from './use-link-number-form';

type NumberChoiceStepProps = { form: LinkNumberForm };

export function NumberChoiceStep({ form }: NumberChoiceStepProps) {
  const { t } = useTranslation();
  const { accountNumbers = [], selectedNumber } = form;

  return (
    <>
      <StepHeading stepNumber={3} title={t('numbers.link.numberStep')} />
      {!selectedNumber && (
        <Banner
          tone="warning"
          icon="phone-off-outline"
          title={t('numbers.link.noNumbers')}
          message={t('numbers.link.noNumbersHint')}
        />
      )}
      {accountNumbers.length > 0 && (
        <RowGroup dividerInset={46}>
          {accountNumbers.map((number) => (
            <RadioRow
              key={number.waPhoneNumberId}
              title={formatPhoneNumber(number.e164)}
              subtitle={number.verifiedName ?? undefined}
              trailing={number.isLinked && <Tag label={t('numbers.link.alreadyLinked')} />}
              isDisabled={number.isLinked}
              isSelected={number === selectedNumber}
              onSelect={() => form.setSelectedNumber(number)}
            />
          ))}
        </RowGroup>
      )}
      {form.isPinRequired && (
        <Card padding="form">
          <StepHeading stepNumber={4} title={t('numbers.link.pinStep')} />
          <FormPasswordField
            control={form.control}
            name="pin"
            label={t('numbers.pin.label')}
            hint={t('numbers.pin.help')}
            {...CREDENTIAL_INPUT_PROPS.pin}
          />
        </Card>
      )}
      <Button variant="text" label={t('numbers.link.changeAccount')} onPress={form.changeAccount} />
    </>
  );
}
