import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/ui/option-row';
import { RowGroup } from '@/components/ui/row-group';

import type { QuoteControl } from './use-quote-form';

const COMMON_CURRENCIES = ['EUR', 'GBP', 'CHF', 'DKK', 'PLN', 'SEK', 'USD'];

type CurrencyRowProps = { control: QuoteControl; initialCurrency: string };

export function CurrencyRow({ control, initialCurrency }: CurrencyRowProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'currency' });
  const currencies = [...new Set([initialCurrency, ...COMMON_CURRENCIES])];

  return (
    <RowGroup>
      <OptionRow
        title={t('quotes.editor.currency')}
        options={currencies.map((value) => ({ value, title: value }))}
        value={field.value}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}
