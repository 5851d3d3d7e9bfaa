import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import type { Connection, Database, Statement } from './database';

const MIGRATION_LOCK = 7_209_001;
const ignore = (): void => undefined;

function connectionOf(client: pg.Pool | pg.PoolClient): Connection {
  return {
    orm: drizzle(client),
    async run<Row>(statement: Statement, values?: unknown[]) {
      const result = await client.query({ ...statement, values });
      return result.rows as Row[];
    },
  };
}

async function migrateUnderLock(url: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  client.on('error', ignore);
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

export async function openPostgres(url: string): Promise<Database> {
  await migrateUnderLock(url);
  const pool = new pg.Pool({
    connectionString: url,
    pipeline: true,
    max: 10,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  // A lost connection fails its queries, and the pool then replaces it.
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  const connections = new WeakMap<pg.PoolClient, Connection>();

  return {
    ...connectionOf(pool),
    async transaction(work) {
      const client = await pool.connect();
      const tx = connections.get(client) ?? connectionOf(client);
      connections.set(client, tx);
      let broken = false;
      try {
        // BEGIN travels with the first statement. It can fail only with the whole connection.
        const begun = client.query('begin');
        begun.catch(ignore);
        const result = await work(tx);
        await begun;
        const { command } = await client.query('commit');
        if (command !== 'COMMIT') throw new Error('The transaction was rolled back');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    close: () => pool.end(),
  };
}
