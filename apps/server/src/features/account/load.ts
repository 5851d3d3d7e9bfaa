import type { Instant } from '@payday/rules/zones';
import type { Connection, Statement } from '../../db/database';
import { reviverOf } from '../../db/json-rows';
import { customers } from '../customers/tables';
import { fundingMethods } from '../funding/tables';
import { loans } from '../loans/tables';
import { payments } from '../payments/tables';
import type { Account } from './account';
import { wakeups } from './tables';

/** What to load beyond what is open. */
export interface Extras {
  /** An idempotency key, whose attempt and payment are loaded. */
  key?: string;
  paymentId?: string;
  /** Every loan, payment and method that the customer ever had. */
  whole?: boolean;
}

/** A whole account in one round trip. */
function loadStatement(name: string, which: string, { whole = false } = {}): Statement {
  const or = whole ? 'true or' : '';
  const orAny = whole ? 'customer_id = c.id or' : '';
  return {
    name,
    text: `select to_json(c) as customer, to_json(a) as attempt, p.payments,
      (select to_json(w) from wakeups w where w.id = c.id) as wakeup,
      (select json_agg(t) from vip_tiers t) as tiers,
      (select json_agg(l) from loans l where l.customer_id = c.id and
        (${or} l.status <> 'paid_off' or l.id = any(p.loan_ids || c.latest_loan_id))) as loans,
      (select json_agg(m) from funding_methods m where m.customer_id = c.id and
        (${or} m.status <> 'removed' or m.id = any(p.method_ids))) as methods
    from customers c
    left join lateral (
      select * from attempts where customer_id = c.id and key = $2 limit 1
    ) a on true
    cross join lateral (
      select json_agg(p) as payments, array_agg(loan_id) as loan_ids,
        array_agg(funding_method_id) as method_ids
      from (
        select * from payments where customer_id = c.id and status in ('scheduled', 'processing')
        union all
        select * from payments where (${orAny} id in (c.failed_payment_id, a.result_id, $3::uuid))
          and status not in ('scheduled', 'processing')
      ) p where p.customer_id = c.id
    ) p
    where ${which}`,
  };
}

// PostgreSQL would plan `any` afresh on every call, so one account has a statement of its own.
const LOAD_ONE = loadStatement('load_account', 'c.id = $1');
const LOAD_MANY = loadStatement('load_accounts', 'c.id = any($1)');
const LOAD_WHOLE = loadStatement('load_whole_account', 'c.id = $1', { whole: true });

type Listed<Row> = (Row & { seq: number })[] | null;

interface Loaded extends Pick<Account, 'customer' | 'tiers' | 'attempt'> {
  wakeup: Account['wakeup'] | null;
  loans: Listed<Account['loans'][number]>;
  payments: Listed<Account['payments'][number]>;
  methods: Listed<Account['methods'][number]>;
}

const revive = {
  customer: reviverOf(customers),
  loan: reviverOf(loans),
  payment: reviverOf(payments),
  method: reviverOf(fundingMethods),
  wakeup: reviverOf(wakeups),
};

const inOrder = <Row>(rows: Listed<Row>): Row[] => rows?.sort((a, b) => a.seq - b.seq) ?? [];

function assemble(row: Loaded, now: Instant): Account {
  return {
    now,
    customer: revive.customer(row.customer),
    tiers: row.tiers,
    loans: inOrder(row.loans).map(revive.loan),
    payments: inOrder(row.payments).map(revive.payment),
    methods: inOrder(row.methods).map(revive.method),
    wakeup: revive.wakeup(row.wakeup ?? { id: row.customer.id, work_at: null, export_at: null }),
    attempt: row.attempt,
    added: {
      transactions: [],
      dueDateChanges: [],
      attempts: [],
      bankEntries: [],
      cardRefunds: [],
      mail: [],
    },
  };
}

export async function loadAccounts(
  db: Connection,
  which: string | string[],
  clock: { now(): Instant },
  { key, paymentId, whole }: Extras = {},
): Promise<Account[]> {
  const one = whole ? LOAD_WHOLE : LOAD_ONE;
  const values = [which, key ?? null, paymentId ?? null];
  const rows = await db.run<Loaded>(Array.isArray(which) ? LOAD_MANY : one, values);
  // Read after the wait for the lock, so that time never runs backwards within an account.
  const now = clock.now();
  return rows.map((row) => assemble(row, now));
}
