import type { LoanRow } from '../loans/tables';
import { coverage, todayOf, type Account } from './account';

export function restartGraceDays(account: Account, loan: LoanRow): void {
  loan.grace_from = todayOf(account, loan);
}

/** Call it before a payment is lost. Whoever was covered at that moment gets the grace days anew. */
export function restartGraceIfCovered(account: Account, loan: LoanRow): void {
  const covered = coverage(account, loan).uncovered_cents === 0;
  if (covered && todayOf(account, loan) > loan.due_date) restartGraceDays(account, loan);
}
