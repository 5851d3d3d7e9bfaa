import { sql } from 'drizzle-orm';
import { char, date, index, integer, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, sequence } from '../../db/columns';
import { customerId } from '../customers/tables';
import { fundingMethods } from '../funding/tables';

export const bankEntryKind = pgEnum('bank_entry_kind', ['debit', 'advance', 'refund', 'test']);

export const bankEntries = pgTable(
  'bank_entries',
  {
    id: primaryId(),
    seq: sequence(),
    kind: bankEntryKind().notNull(),
    customer_id: customerId(),
    funding_method_id: uuid()
      .notNull()
      .references(() => fundingMethods.id),
    loan_id: uuid(),
    payment_id: uuid(),
    amount_cents: integer().notNull(),
    created_at: instant().notNull(),
    // Null until it is exported.
    effective_date: date(),
    trace: char({ length: 15 }),
  },
  (table) => [
    index('bank_entries_waiting')
      .on(table.seq)
      .where(sql`trace is null`),
  ],
);

/** An entry that a use case queues for the next bank file. */
export type QueuedBankEntry = Omit<typeof bankEntries.$inferInsert, 'id'> & { id: string };
