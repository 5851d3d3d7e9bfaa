import type { Instant } from '@payday/rules/zones';
import { sql } from 'drizzle-orm';
import { only, type Connection } from '../../db/database';
import { readableCode } from '../../security/tokens';
import { vipTiers } from '../vip/tables';
import { authUsers, customers, type CustomerRow } from './tables';

export type NewCustomer = Pick<CustomerRow, 'email' | 'language'> & Partial<CustomerRow>;

/** Makes the sign-in and its customer, in the lowest tier unless told otherwise. */
export async function createCustomer(
  tx: Connection,
  details: NewCustomer,
  passwordHash: string,
  now: Instant,
): Promise<CustomerRow> {
  const user = only(
    await tx.orm
      .insert(authUsers)
      .values({ email: details.email, password_hash: passwordHash })
      .returning({ id: authUsers.id }),
  );
  for (;;) {
    const [customer] = await tx.orm
      .insert(customers)
      .values({
        vip_tier_id: sql`(select id from ${vipTiers} order by rank limit 1)`,
        ...details,
        auth_user_id: user.id,
        referral_code: readableCode(8),
        created_at: now,
      })
      .onConflictDoNothing({ target: customers.referral_code })
      .returning();
    if (customer) return customer;
  }
}
