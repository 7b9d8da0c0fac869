import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryScreen } from '@/components/ui/query-screen';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import type { CompanyDetailsResponse } from '@/lib/api/generated';
import { listCompanyDetailsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { formatNumberName } from '@/lib/directory/display-names';

import { CompanyLogo } from './company-logo';

export function CompaniesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuery(listCompanyDetailsOptions());
  const numbers = useDirectoryStore((state) => state.numbers);
  const addAction: ButtonProps = {
    icon: 'plus',
    label: t('company.add'),
    onPress: () => navigation.navigate('CompanyEditor', {}),
  };

  function renderRow(company: CompanyDetailsResponse) {
    const numberNames = numbers
      .filter((number) => number.companyDetailsId === company.id)
      .map(formatNumberName);
    return (
      <SettingsRow
        key={company.id}
        leading={<CompanyLogo logoId={company.logoId} height={40} />}
        title={company.legalName}
        subtitle={numberNames.join(', ') || t('company.unused')}
        onPress={() => navigation.navigate('CompanyEditor', { company })}
      />
    );
  }

  return (
    <QueryScreen
      title={t('company.title')}
      actions={<Button variant="text" {...addAction} label={t('common.add')} />}
      query={query}
      errorTitle={t('company.loadFailed')}
    >
      {({ items }) =>
        items.length === 0 ? (
          <EmptyView
            icon="office-building-outline"
            title={t('company.emptyTitle')}
            message={t('company.emptyMessage')}
            action={addAction}
          />
        ) : (
          <Section title={t('company.heading')} footnote={t('company.footnote')}>
            <RowGroup dividerInset={64}>{items.map(renderRow)}</RowGroup>
          </Section>
        )
      }
    </QueryScreen>
  );
}
