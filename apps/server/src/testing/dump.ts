import type { Connection } from '../db/database';

/** Every row of every table as text, for showing that a secret is stored nowhere. */
export async function dumpOf(db: Connection): Promise<string> {
  const text = `select schemaname || '.' || tablename as name from pg_tables
    where schemaname in ('public', 'sandbox')`;
  const tables = await db.run<{ name: string }>({ text });
  const rows = tables.map(({ name }) => db.run({ text: `select t::text from ${name} t` }));
  return JSON.stringify(await Promise.all(rows));
}
