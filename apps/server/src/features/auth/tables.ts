import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { customerId } from '../customers/tables';

export const signIns = pgTable(
  'sign_ins',
  {
    token_hash: text().primaryKey(),
    customer_id: customerId(),
    by_code: boolean().notNull(),
    created_at: instant().notNull(),
    expires_at: instant().notNull(),
  },
  (table) => [index().on(table.customer_id), index().on(table.expires_at)],
);
