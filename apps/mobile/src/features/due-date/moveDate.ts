import type { DateOption } from '@payday/rules';
import { request } from '../../api/client';
import { setHome } from '../../api/queries';

/** Sends the fee and discount that the customer saw: if either has changed, nothing moves. */
export async function moveDate(option: DateOption, idempotencyKey: string): Promise<void> {
  const { date: new_date, fee_cents, discount_cents } = option;
  const body = { new_date, fee_cents, discount_cents };
  setHome((await request('POST /due-date-changes', { body, idempotencyKey })).home);
}
