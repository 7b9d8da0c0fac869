import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { sizes, spacing } from '@/constants/theme';
import { formatMoney } from '@/lib/quotes/decimals';
import {
  MAX_DESCRIPTION_LENGTH,
  parseLineNumbers,
  type LineInput,
} from '@/lib/quotes/quote-schema';
import { calculateLineAmount, roundAmount } from '@/lib/quotes/totals';

import type { QuoteControl } from './use-quote-form';

const NUMBER_FIELDS = ['qty', 'unitPrice', 'vatPct'] as const;

type LineFieldsProps = {
  control: QuoteControl;
  index: number;
  line: LineInput;
  currency: string;
  onRemove?: () => void;
};

export function LineFields({ control, index, line, currency, onRemove }: LineFieldsProps) {
  const { t } = useTranslation();
  const errors = useFormState({ control }).errors.lines?.[index];
  const errorMessages = NUMBER_FIELDS.flatMap((field) => errors?.[field]?.message ?? []);
  const numbers = parseLineNumbers(line);

  return (
    <View style={styles.container}>
      <FormTextField
        control={control}
        name={`lines.${index}.description`}
        label={t('quotes.editor.description')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <View style={styles.row}>
        {NUMBER_FIELDS.map((field) => (
          <FormTextField
            key={field}
            control={control}
            name={`lines.${index}.${field}`}
            label={t(`quotes.editor.${field}`)}
            inputMode="decimal"
            selectTextOnFocus
            isErrorTextHidden
            style={field === 'unitPrice' ? styles.wideField : styles.field}
          />
        ))}
      </View>
      {errorMessages.map((message) => (
        <FieldError key={message} message={message} />
      ))}
      <View style={[styles.row, styles.amountRow]}>
        {onRemove && (
          <IconButton
            icon="trash-can-outline"
            color="error"
            accessibilityLabel={t('quotes.editor.removeLine', { position: index + 1 })}
            onPress={onRemove}
          />
        )}
        <AppText color="onSurfaceVariant" style={styles.amountLabel}>
          {t('quotes.editor.amount')}
        </AppText>
        <AppText variant="titleMedium" isTabular>
          {numbers?.unitPrice
            ? formatMoney(roundAmount(calculateLineAmount(numbers)), currency)
            : '–'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small, padding: spacing.medium, paddingBottom: spacing.xsmall },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
  field: { flex: 2 },
  wideField: { flex: 3 },
  amountRow: {
    marginLeft: -spacing.small,
    marginTop: -spacing.xsmall,
    minHeight: sizes.touchTarget,
  },
  amountLabel: { flex: 1, textAlign: 'right' },
});
