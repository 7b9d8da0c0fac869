import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormOptionRow } from '@/components/ui/form-option-row';
import { FormPasswordField } from '@/components/ui/form-password-field';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { QueryScreen } from '@/components/ui/query-screen';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { SipAccountResponse } from '@/lib/api/generated';

import { RegistrationRow } from './registration-row';
import { useSipAccountForm } from './use-sip-account-form';
import { useTelephony } from './use-telephony';

const TRANSPORT_OPTIONS = [
  { value: 'udp', title: 'UDP' },
  { value: 'tcp', title: 'TCP' },
];

type SipAccountFormProps = { numberId: string; account: SipAccountResponse | null };

function SipAccountForm({ numberId, account }: SipAccountFormProps) {
  const { t } = useTranslation();
  const { control, submitForm, isSaving, deletion } = useSipAccountForm(numberId, account);
  const fieldProps = {
    control,
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
  } as const;
  const question = {
    title: t('telephony.account.removeTitle'),
    message: t('telephony.account.removeMessage'),
  };

  return (
    <FormScreen
      title={t('telephony.account.title')}
      actions={
        account && (
          <DeleteButton
            question={question}
            isLoading={deletion.isPending}
            onConfirm={deletion.mutate}
          />
        )
      }
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      <RowGroup>
        <RegistrationRow account={account} />
      </RowGroup>
      <Section title={t('telephony.account.fromCarrier')}>
        <Card padding="form">
          <FormTextField
            {...fieldProps}
            name="domain"
            label={t('telephony.account.domain')}
            placeholder="sip.example.com"
            inputMode="url"
          />
          <FormTextField {...fieldProps} name="username" label={t('telephony.account.username')} />
          <FormPasswordField
            {...fieldProps}
            name="password"
            label={t('telephony.account.password')}
            hint={account ? t('telephony.account.passwordHint') : undefined}
          />
        </Card>
      </Section>
      <Section title={t('telephony.account.optional')}>
        <Card padding="form">
          <FormTextField
            {...fieldProps}
            name="authUsername"
            label={t('telephony.account.authUsername')}
          />
          <FormTextField
            {...fieldProps}
            name="proxy"
            label={t('telephony.account.proxy')}
            inputMode="url"
          />
        </Card>
        <RowGroup>
          <FormOptionRow
            control={control}
            name="transport"
            icon="swap-horizontal"
            title={t('telephony.account.transport')}
            options={TRANSPORT_OPTIONS}
          />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}

type SipAccountScreenProps = StaticScreenProps<{ numberId: string }>;

export function SipAccountScreen({ route }: SipAccountScreenProps) {
  const { numberId } = route.params;
  const { t } = useTranslation();
  const query = useTelephony(numberId);

  if (query.data) return <SipAccountForm numberId={numberId} account={query.data.sipAccount} />;
  return (
    <QueryScreen
      title={t('telephony.account.title')}
      query={query}
      errorTitle={t('telephony.loadFailed')}
    >
      {() => null}
    </QueryScreen>
  );
}
