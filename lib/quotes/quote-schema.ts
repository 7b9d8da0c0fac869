import type Big from 'big.js';
import { z } from 'zod/v3';

import type { QuoteResponse } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n';

import { formatDecimal, parseDecimal } from './decimals';
import type { LineNumbers } from './totals';

export const MAX_LINE_COUNT = 50;
export const MAX_DESCRIPTION_LENGTH = 500;

const NUMBER_RULES = {
  qty: { decimalCount: 3, isInRange: (value: Big) => value.gt(0) && value.lt(1_000_000) },
  unitPrice: { decimalCount: 4, isInRange: (value: Big) => value.lt(10_000_000) },
  vatPct: { decimalCount: 2, isInRange: (value: Big) => value.lte(100) },
};

function parseField(field: keyof LineNumbers, text: string, context: z.RefinementCtx): string {
  const { decimalCount, isInRange } = NUMBER_RULES[field];
  const value = parseDecimal(text);
  if (value && isInRange(value) && value.round(decimalCount).eq(value)) return value.toFixed();
  context.addIssue({ code: 'custom', message: i18n.t(`quotes.rules.${field}`) });
  return z.NEVER;
}

const lineNumbersSchema = z.object({
  qty: z.string().transform((text, context) => parseField('qty', text, context)),
  // A draft can be saved before a price is known.
  unitPrice: z
    .string()
    .transform((text, context) => (text.trim() ? parseField('unitPrice', text, context) : null)),
  vatPct: z.string().transform((text, context) => parseField('vatPct', text, context)),
});

const lineSchema = lineNumbersSchema.extend({
  description: z.string().trim().min(1, i18n.t('quotes.rules.description')),
});

export const quoteSchema = z.object({ currency: z.string(), lines: z.array(lineSchema) });

export type LineInput = z.input<typeof lineSchema>;
export type QuoteInput = z.input<typeof quoteSchema>;
export type QuoteOutput = z.output<typeof quoteSchema>;

/** Return undefined while any number in `line` is invalid. */
export function parseLineNumbers(line: LineInput): LineNumbers | undefined {
  return lineNumbersSchema.safeParse(line).data;
}

export function formatLineInput(line: QuoteResponse['lines'][number]): LineInput {
  return {
    description: line.description,
    qty: formatDecimal(line.qty),
    unitPrice: line.unitPrice === null ? '' : formatDecimal(line.unitPrice, 2),
    vatPct: formatDecimal(line.vatPct),
  };
}

export function createBlankLine(vatPct: string): LineInput {
  return { description: '', qty: '1', unitPrice: '', vatPct };
}
