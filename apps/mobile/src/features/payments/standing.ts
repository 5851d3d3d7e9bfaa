import type { FundingMethod, Home, Loan, Outlook, Payment } from '@payday/contract';
import { amountBounds, type AmountBounds, type Day } from '@payday/rules';

/** Home while something is owed. */
export type Owing = Home & { loan: Loan; outlook: Outlook };

export function isOwing(home: Home): home is Owing {
  return home.loan !== null && home.outlook !== null && home.outlook.status !== 'paid_off';
}

export const scheduledOf = (home: Home): Payment[] =>
  home.payments.filter((payment) => payment.status === 'scheduled');

export const boundsOn = (home: Owing, date: Day): AmountBounds =>
  amountBounds({ ...home.loan, ...home.outlook }, date, home.today);

export const isLate = (home: Owing): boolean => home.today > home.loan.due_date;

/** An account that is still verifying can be scheduled on, since its debit waits. */
export const canUse = (method: FundingMethod, later: boolean): boolean =>
  method.status === 'active' || (method.status === 'verifying' && later);

/** The chosen method, else the default. Another is never picked for the customer. */
export function methodOf(home: Home, id: string | undefined): FundingMethod | undefined {
  return home.funding_methods.find((method) => (id ? method.id === id : method.is_default));
}
