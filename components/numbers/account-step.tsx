import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FormPasswordField } from '@/components/ui/form-password-field';
import { FormTextField } from '@/components/ui/form-text-field';
import { StepHeading } from '@/components/ui/step-heading';

import { CREDENTIAL_INPUT_PROPS } from './credential-fields';
import type { LinkNumberForm } from './use-link-number-form';

type AccountStepProps = { form: LinkNumberForm };

export function AccountStep({ form: { control, submitForm } }: AccountStepProps) {
  const { t } = useTranslation();

  return (
    <>
      <AppText color="onSurfaceVariant">{t('numbers.link.introduction')}</AppText>
      <Card padding="form">
        <StepHeading stepNumber={1} title={t('numbers.link.accountStep')} />
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('numbers.link.accountHelp')}
        </AppText>
        <FormTextField
          control={control}
          name="waBusinessAccountId"
          label={t('numbers.link.accountId')}
          icon="pound"
          inputMode="numeric"
          autoComplete="off"
        />
      </Card>
      <Card padding="form">
        <StepHeading stepNumber={2} title={t('numbers.link.tokenStep')} />
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('numbers.accessToken.help')}
        </AppText>
        <FormPasswordField
          control={control}
          name="accessToken"
          label={t('numbers.accessToken.label')}
          returnKeyType="go"
          onSubmitEditing={submitForm}
          {...CREDENTIAL_INPUT_PROPS.accessToken}
        />
      </Card>
    </>
  );
}
