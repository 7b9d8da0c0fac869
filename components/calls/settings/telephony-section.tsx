import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/error-banner';
import { ListSkeleton } from '@/components/ui/list-skeleton';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useIsCallGatewayMissing } from '@/lib/calls/availability';

import { GreetingRow } from './greeting-row';
import { RegistrationRow } from './registration-row';
import { useTelephony } from './use-telephony';

type TelephonySectionProps = { numberId: string };

export function TelephonySection({ numberId }: TelephonySectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footnote = useIsCallGatewayMissing() ? t('errors.calls_not_configured') : undefined;
  const { data, error, isPending, refetch } = useTelephony(numberId);

  return (
    <Section title={t('calls.title')} footnote={footnote}>
      <ErrorBanner title={t('telephony.loadFailed')} error={error} onRetry={refetch} />
      {isPending && <ListSkeleton rowCount={2} />}
      {data && (
        <RowGroup>
          <RegistrationRow
            account={data.sipAccount}
            onPress={() => navigation.navigate('SipAccount', { numberId })}
          />
          <GreetingRow numberId={numberId} greeting={data.greeting} />
        </RowGroup>
      )}
    </Section>
  );
}
