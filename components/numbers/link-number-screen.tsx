import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormScreen } from '@/components/ui/form-screen';

import { AccountStep } from './account-step';
import { NumberChoiceStep } from './number-choice-step';
import { useLinkNumberForm } from './use-link-number-form';

export function LinkNumberScreen() {
  const { t } = useTranslation();
  const form = useLinkNumberForm();
  const hasAccount = form.accountNumbers !== undefined;

  return (
    <FormScreen
      title={t('numbers.link.title')}
      footer={
        <Button
          label={t(hasAccount ? 'numbers.link.submit' : 'numbers.link.lookUp')}
          isDisabled={hasAccount && !form.selectedNumber}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      {hasAccount ? <NumberChoiceStep form={form} /> : <AccountStep form={form} />}
    </FormScreen>
  );
}
