import Big from 'big.js';

export type LineNumbers = { qty: string; unitPrice: string | null; vatPct: string };

export type QuoteTotals = {
  /** The sum of the rounded line amounts. */
  subtotal: Big;
  vatAmounts: { vatPct: string; amount: Big }[];
  /** `total` minus `subtotal` and `vatAmounts`. */
  rounding: Big;
  total: Big;
};

export function roundAmount(amount: Big): Big {
  return amount.round(2, Big.roundHalfUp);
}

/** Return the exact amount without VAT. A line with no price counts as zero. */
export function calculateLineAmount({ qty, unitPrice }: LineNumbers): Big {
  return Big(qty).times(unitPrice ?? 0);
}

function sumAmounts(amounts: Big[]): Big {
  return amounts.reduce((sum, amount) => sum.plus(amount), Big(0));
}

function calculateVat(lines: LineNumbers[]): Big {
  return sumAmounts(lines.map((line) => calculateLineAmount(line).times(line.vatPct).div(100)));
}

/** The live figures of the editor. The server calculates those of the document. */
export function calculateTotals(lines: LineNumbers[]): QuoteTotals {
  const amounts = lines.map(calculateLineAmount);
  const rates = [...new Set(lines.map((line) => Big(line.vatPct).toFixed()))];
  const vatAmounts = rates
    .sort((first, second) => Big(first).cmp(second))
    .map((vatPct) => ({
      vatPct,
      amount: roundAmount(calculateVat(lines.filter((line) => Big(line.vatPct).eq(vatPct)))),
    }));
  const subtotal = sumAmounts(amounts.map(roundAmount));
  const total = roundAmount(sumAmounts(amounts).plus(calculateVat(lines)));
  const rounding = total.minus(subtotal).minus(sumAmounts(vatAmounts.map((vat) => vat.amount)));
  return { subtotal, vatAmounts, rounding, total };
}
