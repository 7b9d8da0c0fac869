import totalCases from '@/backend/tests/quotes/total_cases.json';

import { parseDecimal } from './decimals';
import { quoteSchema } from './quote-schema';
import { calculateTotals } from './totals';

test.each(totalCases)('totals match the server: $name', ({ lines, expected }) => {
  const totals = calculateTotals(
    lines.map(([qty = '', unitPrice = '', vatPct = '']) => ({ qty, unitPrice, vatPct })),
  );

  expect({
    subtotal: totals.subtotal.toFixed(2),
    vat: totals.vatAmounts.map((vat) => vat.amount.toFixed(2)),
    rounding: totals.rounding.toFixed(2),
    total: totals.total.toFixed(2),
  }).toEqual(expected);
});

test.each([
  ['1,5', '1.5'],
  ['1.5', '1.5'],
  [',5', '0.5'],
  ['2,', '2'],
  ['€ 1.250,00', '1250'],
  ['1,250.50', '1250.5'],
  ['21 %', '21'],
])('reads %p as %p', (text, expected) => {
  expect(parseDecimal(text)?.toFixed()).toBe(expected);
});

test.each(['', '-1', '1e3', '1,2,3', '1.2,5', 'two'])('does not read %p as a number', (text) => {
  expect(parseDecimal(text)).toBeUndefined();
});

test.each([
  ['qty', '0'],
  ['qty', '0.0001'],
  ['unitPrice', '-1'],
  ['vatPct', '100,01'],
  ['description', ' '],
])('names the field %s when its value is %p', (field, value) => {
  const line = { description: 'Labour', qty: '1', unitPrice: '0', vatPct: '100', [field]: value };

  const { error } = quoteSchema.safeParse({ currency: 'EUR', lines: [line] });

  expect(error?.issues.map((issue) => issue.path)).toEqual([['lines', 0, field]]);
});
