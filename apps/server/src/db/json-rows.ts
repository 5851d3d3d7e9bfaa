// Rows travel as JSON, so that several tables are read or written in one statement.
import { getTableColumns, getTableName } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { INSTANT_TYPE, toInstant } from './columns';
import type { Connection, Statement } from './database';

/** Rewrites the times of a row that was read as JSON, in place, to the form that we compare. */
export function reviverOf(table: PgTable): <Row extends object>(row: Row) => Row {
  const names = Object.values(getTableColumns(table))
    .filter((column) => column.getSQLType() === INSTANT_TYPE)
    .map((column) => column.name);
  return (row) => {
    const values = row as Record<string, string | null>;
    for (const name of names) if (values[name]) values[name] = toInstant(values[name]);
    return row;
  };
}

export interface Write {
  table: PgTable;
  /** Whole rows. A column that a row lacks is written as null, whatever its default. */
  rows: object[];
  /** Rows whose `id` exists are updated. */
  upsert?: boolean;
}

function writeClause({ table, upsert }: Write, index: number): string {
  const name = getTableName(table);
  const columns = Object.values(getTableColumns(table))
    .filter((column) => !column.generatedIdentity)
    .map((column) => `"${column.name}"`);
  const updates = columns.filter((c) => c !== '"id"').map((c) => `${c} = excluded.${c}`);
  return `w${index} as (insert into ${name} (${columns.join()})
    select ${columns.join()} from json_populate_recordset(null::${name}, $${index + 1}::text::json)
    ${upsert ? `on conflict (id) do update set ${updates.join()}` : ''})`;
}

const statements = new Map<string, Statement>();

/** Writes to several tables in one statement. Each table's rows are written in their order. */
export async function writeRows(tx: Connection, all: Write[]): Promise<void> {
  const writes = all.filter((write) => write.rows.length > 0);
  if (writes.length === 0) return;
  const shape = writes.map((write) => `${getTableName(write.table)} ${write.upsert}`).join();
  let statement = statements.get(shape);
  if (!statement) {
    statement = {
      name: `write_${statements.size}`,
      text: `with ${writes.map(writeClause).join()} select`,
    };
    statements.set(shape, statement);
  }
  await tx.run(
    statement,
    writes.map((write) => JSON.stringify(write.rows)),
  );
}
