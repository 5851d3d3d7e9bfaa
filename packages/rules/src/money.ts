export type Cents = number;

/** `numerator / denominator` of non-negative integers, with halves rounded up. */
export function divideRounded(numerator: number, denominator: number): number {
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

/** The share of an amount given in basis points (hundredths of a percent). */
export const shareOf = (cents: Cents, bps: number): Cents => divideRounded(cents * bps, 10_000);

/** Exact for a percentage with up to two decimals. */
export const bpsOfPercent = (percent: number): number => Math.round(percent * 100);

export function sumCents(rows: readonly { amount_cents: Cents }[]): Cents {
  return rows.reduce((total, row) => total + row.amount_cents, 0);
}

/** `$1,234.50`, in both languages. */
export function formatCents(cents: Cents): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const dollars = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${cents < 0 ? '−' : ''}$${dollars}.${digits.slice(-2)}`;
}

// Each captures dollars, then cents. `1.005` fits none: it could be a dollar or a thousand.
const TYPED_AMOUNTS = [
  /^(\d{0,7})[.,](\d{1,2})$/,
  /^(\d{1,7})[.,]?$/,
  /^([1-9]\d{0,2}(?:[, ]\d{3}){1,2})(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[. ]\d{3}){1,2}),(\d{1,2})$/,
];

/** Reads an amount as people type it, or gives null where it is unclear. */
export function readAmount(typed: string): Cents | null {
  const text = typed
    .replace(/\s+/g, ' ')
    .replace(/^ ?(US ?)?\$|(\$|USD) ?$/gi, '')
    .trim();
  for (const pattern of TYPED_AMOUNTS) {
    const [matched, dollars = '', cents = ''] = pattern.exec(text) ?? [];
    if (matched) return Number(dollars.replace(/\D/g, '') + cents.padEnd(2, '0'));
  }
  return null;
}
