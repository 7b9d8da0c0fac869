import Big from 'big.js';

import { getInterfaceLanguage } from '@/lib/i18n';

const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Group separators are read only beside a decimal separator, since "1,250" alone is ambiguous.
const GROUPED_PATTERN = /^\d{1,3}((,\d{3})+\.|(\.\d{3})+,)\d+$/;
const GROUP_SEPARATOR_PATTERN = /[.,](?=.*[.,])/g;

/** Parse a non-negative number such as "1,5", "1.5", "€ 1.250,00" or "21%". */
export function parseDecimal(text: string): Big | undefined {
  const digits = text.replace(/[\s€£$%]/g, '');
  if (!UNGROUPED_PATTERN.test(digits) && !GROUPED_PATTERN.test(digits)) return undefined;
  return Big(digits.replace(GROUP_SEPARATOR_PATTERN, '').replace(',', '.'));
}

/** Write `value` with the interface language's decimal separator and no grouping. */
export function formatDecimal(value: Big.BigSource, minDecimalCount = 0): string {
  const number = Big(value);
  const decimalCount = number.round(minDecimalCount).eq(number) ? minDecimalCount : undefined;
  return number.toFixed(decimalCount).replace('.', getInterfaceLanguage() === 'nl' ? ',' : '.');
}

export function formatMoney(amount: Big.BigSource, currency: string): string {
  return Number(amount).toLocaleString(getInterfaceLanguage(), {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 4,
  });
}
