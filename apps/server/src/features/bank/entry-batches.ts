import { eq, inArray, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Connection } from '../../db/database';
import type { Account } from '../account/account';
import { changeAccountsIn } from '../account/change';
import { bankEntries, type BankEntryRow } from './tables';

const BATCH = 200;

export type EntryKey = Pick<BankEntryRow, 'id' | 'customer_id'>;

/** A file's entries, or with null those that wait for one. Only their keys are held in memory. */
export async function* entryBatches(
  ctx: Context,
  fileId: string | null,
): AsyncGenerator<EntryKey[]> {
  const keys = await ctx.db.orm
    .select({ id: bankEntries.id, customer_id: bankEntries.customer_id })
    .from(bankEntries)
    .where(fileId ? eq(bankEntries.file_id, fileId) : isNull(bankEntries.file_id));
  for (let start = 0; start < keys.length; start += BATCH) yield keys.slice(start, start + BATCH);
}

export const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

export const readEntries = (tx: Connection, keys: EntryKey[]): Promise<BankEntryRow[]> =>
  tx.orm
    .select()
    .from(bankEntries)
    .where(inArray(bankEntries.id, idsOf(keys)));

/** Changes each entry's account, under its lock. */
export async function changeAccountsOf<Entry extends EntryKey>(
  ctx: Context,
  tx: Connection,
  entries: Entry[],
  change: (account: Account, entry: Entry) => void | Promise<void>,
): Promise<void> {
  if (entries.length === 0) return;
  const customerIds = entries.map((entry) => entry.customer_id);
  await changeAccountsIn(ctx, tx, customerIds, async (account) => {
    for (const entry of entries) {
      if (entry.customer_id === account.customer.id) await change(account, entry);
    }
  });
}
