import type { Context } from '../../context';
import type { Connection } from '../../db/database';
import { found } from '../../refusal';
import type { Account } from './account';
import { loadAccounts, type Extras } from './load';
import { reconcile, refreshStatuses } from './reconcile';
import { trackChanges } from './save';

// The customer's row stands for their loans, payments and methods, and for what spans them.
const LOCK_ONE = {
  name: 'lock_account',
  text: 'select from customers where id = $1 for no key update',
};
const LOCK_MANY = 'select id from customers where id = any($1) order by id for no key update';

export type Change<T> = (account: Account, tx: Connection) => T | Promise<T>;

export interface Changed<T> {
  account: Account;
  result: T;
}

/** The account as it stands, without a lock. */
export async function readAccount(
  ctx: Context,
  customerId: string,
  extras?: Extras,
): Promise<Account> {
  const account = found((await loadAccounts(ctx.db, customerId, ctx.clock, extras))[0]);
  refreshStatuses(account);
  return account;
}

async function apply<T>(
  ctx: Context,
  tx: Connection,
  accounts: Account[],
  change: Change<T>,
): Promise<Changed<T>[]> {
  const save = trackChanges(accounts);
  const changed: Changed<T>[] = [];
  for (const account of accounts) {
    refreshStatuses(account);
    changed.push({ account, result: await change(account, tx) });
    reconcile(account, ctx.settings);
  }
  await save(tx);
  return changed;
}

/** Locks, changes and saves one account, inside a transaction that the caller holds. */
export async function changeAccountIn<T>(
  ctx: Context,
  tx: Connection,
  customerId: string,
  change: Change<T>,
  extras?: Extras,
): Promise<Changed<T>> {
  // Two statements: one that waited for the lock would read what stood before the wait.
  const [, accounts] = await Promise.all([
    tx.run(LOCK_ONE, [customerId]),
    loadAccounts(tx, customerId, ctx.clock, extras),
  ]);
  return found((await apply(ctx, tx, accounts, change))[0]);
}

/** The way to change a customer's money: all of it is saved, or none if `change` throws. */
export function changeAccount<T>(
  ctx: Context,
  customerId: string,
  change: Change<T>,
  extras?: Extras,
): Promise<Changed<T>> {
  return ctx.db.transaction((tx) => changeAccountIn(ctx, tx, customerId, change, extras));
}

/** The same for many accounts at once. With `skipLocked`, those that are busy are left out. */
export async function changeAccountsIn<T>(
  ctx: Context,
  tx: Connection,
  customerIds: string[],
  change: Change<T>,
  { skipLocked = false } = {},
): Promise<Changed<T>[]> {
  const text = skipLocked ? `${LOCK_MANY} skip locked` : LOCK_MANY;
  const locked = await tx.run<{ id: string }>({ text }, [customerIds]);
  const ids = locked.map((row) => row.id);
  return apply(ctx, tx, await loadAccounts(tx, ids, ctx.clock), change);
}
