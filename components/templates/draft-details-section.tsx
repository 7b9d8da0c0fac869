import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { OptionRow } from '@/components/ui/option-row';
import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { NumberResponse } from '@/lib/api/generated';
import { formatNumberName } from '@/lib/directory/display-names';
import { formatLanguageName } from '@/lib/format/languages';
import type { TemplateDraft } from '@/lib/templates/draft-schema';
import { TEMPLATE_LANGUAGES } from '@/lib/templates/languages';
import { MAX_NAME_LENGTH } from '@/lib/validation/fields';

const CATEGORIES = ['utility', 'marketing'] as const;

type DraftDetailsSectionProps = { control: Control<TemplateDraft>; numbers: NumberResponse[] };

export function DraftDetailsSection({ control, numbers }: DraftDetailsSectionProps) {
  const { t } = useTranslation();
  const { field: numberId } = useController({ control, name: 'numberId' });
  const { field: language } = useController({ control, name: 'language' });
  const { field: category } = useController({ control, name: 'category' });
  const hasSeveralAccounts = new Set(numbers.map((number) => number.waBusinessAccountId)).size > 1;
  const languageOptions = TEMPLATE_LANGUAGES.map((value) => ({
    value,
    title: formatLanguageName(value),
  }));

  return (
    <Section title={t('templates.form.details')}>
      <Card padding="form">
        <FormTextField
          control={control}
          name="name"
          label={t('templates.form.name')}
          hint={t('templates.form.nameHint')}
          maxLength={MAX_NAME_LENGTH}
        />
      </Card>
      <RowGroup dividerInset={0}>
        {hasSeveralAccounts && (
          <OptionRow
            title={t('templates.form.account')}
            options={numbers.map((number) => ({
              value: number.id,
              title: formatNumberName(number),
            }))}
            value={numberId.value}
            onChange={numberId.onChange}
          />
        )}
        <OptionRow
          title={t('templates.form.language')}
          options={languageOptions.sort((first, second) => first.title.localeCompare(second.title))}
          value={language.value}
          onChange={language.onChange}
        />
        {CATEGORIES.map((value) => (
          <RadioRow
            key={value}
            title={t(`templates.categories.${value}`)}
            subtitle={t(`templates.categoryHints.${value}`)}
            isSelected={value === category.value}
            onSelect={() => category.onChange(value)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
