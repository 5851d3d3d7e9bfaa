import { addSeconds, type Instant } from '@payday/rules/zones';
import type { Context } from '../../context';
import type { Connection } from '../../db/database';
import type { Caller } from '../../http/routes';
import { hashToken, newToken } from '../../security/tokens';
import { signIns } from './tables';

/** Longer than any loan with its extensions. The app's lock guards the phone meanwhile. */
const SIGN_IN_DAYS = 90;

export async function startSignIn(
  db: Connection,
  customerId: string,
  now: Instant,
  { byCode = false } = {},
): Promise<string> {
  const token = newToken();
  await db.orm.insert(signIns).values({
    token_hash: hashToken(token),
    customer_id: customerId,
    by_code: byCode,
    created_at: now,
    expires_at: addSeconds(now, SIGN_IN_DAYS * 86_400),
  });
  return token;
}

const FIND_CALLER = {
  name: 'find_caller',
  text: `select c.id as "customerId", c.language, s.token_hash as "tokenHash"
    from sign_ins s join customers c on c.id = s.customer_id
    where s.token_hash = $1 and s.expires_at > $2`,
};

export async function findCaller(ctx: Context, token: string): Promise<Caller | null> {
  const [caller] = await ctx.db.run<Caller>(FIND_CALLER, [hashToken(token), ctx.clock.now()]);
  return caller ?? null;
}
