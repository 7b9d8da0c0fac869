import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { spacing } from '@/constants/theme';
import { formatDecimal, formatMoney } from '@/lib/quotes/decimals';
import { parseLineNumbers } from '@/lib/quotes/quote-schema';
import { calculateTotals, type QuoteTotals } from '@/lib/quotes/totals';

import type { QuoteControl } from './use-quote-form';

type TotalsCardProps = { control: QuoteControl };

export function TotalsCard({ control }: TotalsCardProps) {
  const { t } = useTranslation();
  const [lines, currency] = useWatch({ control, name: ['lines', 'currency'] });
  const totals = calculateTotals(lines.flatMap((line) => parseLineNumbers(line) ?? []));

  function renderRow(
    label: string,
    amount: QuoteTotals['total'],
    textProps: AppTextProps = { color: 'onSurfaceVariant' },
  ) {
    return (
      <View key={label} accessible style={styles.row}>
        <AppText {...textProps}>{label}</AppText>
        <AppText {...textProps} isTabular>
          {formatMoney(amount, currency)}
        </AppText>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      {renderRow(t('quotes.editor.subtotal'), totals.subtotal)}
      {totals.vatAmounts.map(({ vatPct, amount }) =>
        renderRow(t('quotes.editor.vat', { vatPct: formatDecimal(vatPct) }), amount),
      )}
      {!totals.rounding.eq(0) && renderRow(t('quotes.editor.rounding'), totals.rounding)}
      <Divider />
      {renderRow(t('quotes.editor.total'), totals.total, { variant: 'titleLarge' })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.compact },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
