import type { Sql, SqlValue } from './database';

export type Table = 'groups' | 'fertilizers' | 'feedingEvents' | 'eventGroups' | 'schedules' | 'settings';

/** Keys are column names. They come from this code and never from a grower or a file. */
export type Row = Record<string, SqlValue | boolean>;

/**
 * Inserts rows that all have the first one's keys. They travel as one bound JSON array, because every
 * statement is a round trip to another thread.
 */
export async function insertRows(sql: Sql, table: Table, rows: Row[], onConflict = ''): Promise<void> {
  if (rows[0] === undefined) return;
  const columns = Object.keys(rows[0]);
  const cells = columns.map((_, index) => `value ->> ${index}`);
  // SQLite needs a WHERE to tell an upsert's ON from a join's.
  await sql.run(
    `INSERT INTO ${table} (${columns.join()}) SELECT ${cells.join()} FROM jsonb_each(?) WHERE true ${onConflict}`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}

/** The clause that makes an insert overwrite `columns` of the row that has the same `key`. */
export function overwriting(columns: string[], key: string): string {
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return `ON CONFLICT (${key}) DO UPDATE SET ${assignments.join()}`;
}

/** Creates the record, or updates it and keeps its `createdAt`. */
export async function saveRecord(
  sql: Sql,
  table: Table,
  record: Row & { id: string },
  at: string,
): Promise<void> {
  const changes = { ...record, updatedAt: at };
  const columns = Object.keys(changes).filter((column) => column !== 'id');
  await insertRows(sql, table, [{ ...changes, createdAt: at }], overwriting(columns, 'id'));
}
