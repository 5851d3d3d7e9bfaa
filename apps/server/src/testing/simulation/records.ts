import type { World, Person } from './world';

export interface Records {
  loan: { balance_cents: number; status: string; due_date: string; extensions_used: number };
  ledger: {
    type: string;
    amount_cents: number;
    memo_code: string;
    source_id: string;
    posted_on: string;
  }[];
  payments: {
    id: string;
    kind: string;
    status: string;
    amount_cents: number;
    scheduled_for: string;
    funding_method_id: string;
    refunded_cents: number;
  }[];
  /** From the processor's and the bank's own tables: each time that money was asked for. */
  taken: {
    payment_id: string;
    method_id: string;
    amount_cents: number;
    refused: boolean;
    effective: string | null;
  }[];
  /** What the processor and the bank have sent back, and what is queued for them. */
  refunded_cents: number;
}

const list = (query: string): string => `(select coalesce(json_agg(r), '[]') from (${query}) r)`;

const RECORDS = {
  name: 'simulation_records',
  text: `select (select to_json(l) from loans l where customer_id = $1) as loan,
    ${list('select * from transactions where customer_id = $1 order by seq')} as ledger,
    ${list('select * from payments where customer_id = $1 order by seq')} as payments,
    ${list(`select c.key as payment_id, m.id as method_id, c.amount_cents,
        c.decline_code is not null as refused, null::date as effective
      from funding_methods m join sandbox.card_charges c on c.token = m.processor_ref
      where m.customer_id = $1
      union all
      select e.payment_id::text, e.funding_method_id, b.amount_cents, b.return_code is not null, e.effective_date
      from bank_entries e join sandbox.bank_entries b using (file_id, trace)
      where e.customer_id = $1 and b.is_debit and b.amount_cents > 0`)} as taken,
    (select coalesce(sum(coalesce(sent.amount_cents, r.amount_cents)), 0) from payments p
      join card_refunds r on r.payment_id = p.id left join sandbox.card_refunds sent on sent.key = r.id::text
      where p.customer_id = $1 and (r.sent_at is null) = (sent.key is null))::int
    + (select coalesce(sum(coalesce(sent.amount_cents, e.amount_cents)), 0) from bank_entries e
      left join sandbox.bank_entries sent using (file_id, trace) where e.customer_id = $1 and e.kind = 'refund')::int
    + (select coalesce(sum(amount_cents), 0) from bank_notices where customer_id = $1 and problem = 'not_sent')::int
      as refunded_cents`,
};

/** Long runs would otherwise spend their time in the queries above. */
export async function indexForRecords({ demo }: World): Promise<void> {
  const columns = [
    'sandbox.card_charges (token)',
    'bank_entries (customer_id)',
    'card_refunds (payment_id)',
  ];
  for (const on of columns) await demo.ctx.db.run({ text: `create index on ${on}` });
}

/** Reads the tables directly, past all of the product's own code. */
export async function recordsOf({ demo }: World, person: Person): Promise<Records> {
  const [records] = await demo.ctx.db.run<Records>(RECORDS, [person.id]);
  if (!records) throw new Error('No records');
  return records;
}
