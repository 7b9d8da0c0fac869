import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SettingsRow } from '@/components/ui/settings-row';
import { Tag } from '@/components/ui/tag';
import { formatDecimal, formatMoney } from '@/lib/quotes/decimals';
import { parseLineNumbers, type LineInput } from '@/lib/quotes/quote-schema';
import { calculateLineAmount, roundAmount } from '@/lib/quotes/totals';

type LineSummaryProps = { index: number; line: LineInput; currency: string; onPress: () => void };

export function LineSummary({ index, line, currency, onPress }: LineSummaryProps) {
  const { t } = useTranslation();
  const numbers = parseLineNumbers(line);
  const description = line.description.trim();

  function renderAmount() {
    if (!numbers || !description)
      return <Tag tone="error" label={t('quotes.editor.incompleteLine')} />;
    if (numbers.unitPrice === null)
      return <Tag tone="warning" label={t('quotes.editor.priceNeeded')} />;
    return (
      <AppText variant="titleMedium" isTabular>
        {formatMoney(roundAmount(calculateLineAmount(numbers)), currency)}
      </AppText>
    );
  }

  return (
    <SettingsRow
      title={description || t('quotes.editor.untitledLine', { position: index + 1 })}
      subtitle={
        numbers &&
        t('quotes.editor.lineSummary', {
          qty: formatDecimal(numbers.qty),
          unitPrice: numbers.unitPrice === null ? '?' : formatMoney(numbers.unitPrice, currency),
          vatPct: formatDecimal(numbers.vatPct),
        })
      }
      trailing={
        <>
          {renderAmount()}
          <Icon name="chevron-down" color="onSurfaceSubtle" />
        </>
      }
      hasChevron={false}
      aria-expanded={false}
      onPress={onPress}
    />
  );
}
