import type { AccountLetter } from './letters/accounts';
import type { LoanLetter } from './letters/loans';
import type { PaymentLetter } from './letters/payments';

export type Letter = PaymentLetter | LoanLetter | AccountLetter;
