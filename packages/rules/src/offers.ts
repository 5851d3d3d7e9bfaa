import { addDays, daysBetween, type Day } from './days';
import { divideRounded, shareOf, type Cents } from './money';
import { paydayAfter, type PaySchedule } from './paydays';

export const MIN_APPLICANT_AGE = 18;
export const MIN_MONTHLY_PAY_CENTS = 50_000;
export const OFFER_HOURS = 72;

/** A fee in cents per $100 is that many basis points. */
export const openingFee = (principal: Cents, feePer100: Cents): Cents =>
  shareOf(principal, feePer100);

export interface FirstDueDate {
  date: Day;
  is_payday: boolean;
}

/** Counted from the offer's last day, so that the shortest term holds whenever it is accepted. */
export function firstDueDate(
  schedule: PaySchedule,
  terms: { shortest_term_days: number; longest_term_days: number },
  today: Day,
  expiresOn: Day,
): FirstDueDate {
  const payday = paydayAfter(schedule, addDays(expiresOn, terms.shortest_term_days - 1));
  const lastDay = addDays(today, terms.longest_term_days);
  if (payday <= lastDay) return { date: payday, is_payday: true };
  return { date: lastDay, is_payday: paydayAfter(schedule, addDays(lastDay, -1)) === lastDay };
}

/** Regulation Z, Appendix J, for a single advance repaid in a single payment. */
export function aprBps(financeCharge: Cents, principal: Cents, today: Day, dueDate: Day): number {
  return divideRounded(financeCharge * 365 * 10_000, principal * daysBetween(today, dueDate));
}
