import { useQuery } from '@tanstack/react-query';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatTimezone, useTimezoneOptions } from '@/components/hours/use-timezone-options';
import { FormOptionRow } from '@/components/ui/form-option-row';
import { FormTextField } from '@/components/ui/form-text-field';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';
import type { NumberResponse, NumberSettingsRequest } from '@/lib/api/generated';
import { listCompanyDetailsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { listCountryOptions } from '@/lib/format/countries';
import { listLanguageOptions } from '@/lib/format/languages';
import { MAX_NAME_LENGTH } from '@/lib/validation/fields';

type NumberDetailsSectionProps = {
  control: Control<NumberSettingsRequest>;
  number: NumberResponse;
};

export function NumberDetailsSection({ control, number }: NumberDetailsSectionProps) {
  const { t } = useTranslation();
  const countryOptions = listCountryOptions();
  const languageOptions = listLanguageOptions();
  const timezoneOptions = useTimezoneOptions(number.timezone);
  const companies = useQuery(listCompanyDetailsOptions()).data?.items ?? [];
  const companyOptions = [
    ...companies.map(({ id, legalName }) => ({ value: id, title: legalName })),
    { value: null, title: t('numbers.noCompany') },
  ];

  return (
    <Section title={t('numbers.details')}>
      <RowGroup>
        <FormTextField
          control={control}
          name="name"
          label={t('numbers.name')}
          placeholder={t('numbers.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          style={styles.nameField}
        />
        <FormOptionRow
          control={control}
          name="country"
          icon="earth"
          title={t('numbers.country')}
          options={countryOptions}
        />
        <FormOptionRow
          control={control}
          name="language"
          icon="translate"
          title={t('numbers.language')}
          options={languageOptions}
        />
        <FormOptionRow
          control={control}
          name="timezone"
          icon="clock-outline"
          title={t('hours.timezone')}
          placeholder={formatTimezone(number.timezone)}
          options={timezoneOptions}
        />
        <FormOptionRow
          control={control}
          name="companyDetailsId"
          icon="office-building-outline"
          title={t('company.shortTitle')}
          options={companyOptions}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  nameField: { padding: spacing.medium },
});
