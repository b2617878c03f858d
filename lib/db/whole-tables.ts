// Reads and writes of whole tables, for backups and "Delete all data".
import type { LocalDate } from '../model';
import { onlyRow, type Sql } from './database';
import type { Row, Table } from './bulk-statements';

/** Emptied in this order, the tables leave the foreign keys nothing to do. */
const CHILDREN_FIRST = [
  'schedules',
  'eventGroups',
  'feedingEvents',
  'fertilizers',
  'groups',
  'answeredOffers',
];

export interface Totals {
  groups: number;
  fertilizers: number;
  feedings: number;
  latestFeeding: LocalDate | null;
}

export function readTotals(sql: Sql): Promise<Totals> {
  return onlyRow(
    sql,
    `SELECT (SELECT count(*) FROM groups) AS groups,
       (SELECT count(*) FROM fertilizers) AS fertilizers,
       (SELECT count(*) FROM feedingEvents) AS feedings,
       (SELECT max(date) FROM feedingEvents) AS latestFeeding`,
  );
}

export async function countRows(sql: Sql, tables: readonly Table[]): Promise<number> {
  const counts = tables.map((table) => `(SELECT count(*) FROM ${table})`);
  return (await onlyRow<{ total: number }>(sql, `SELECT ${counts.join(' + ')} AS total`)).total;
}

/** Hands over the table's rows in stored order, a batch at a time. */
export async function readInBatches(
  sql: Sql,
  table: Table,
  columns: string[],
  batchSize: number,
  take: (rows: Row[]) => void,
): Promise<void> {
  const { last } = await onlyRow<{ last: number | null }>(sql, `SELECT max(rowid) AS last FROM ${table}`);
  // By ranges of rowid, since OFFSET would walk past all the earlier rows for each batch.
  for (let after = 0; after < (last ?? 0); after += batchSize) {
    const rows = await sql.all<Row>(
      `SELECT ${columns.join()} FROM ${table} WHERE rowid > ? AND rowid <= ? ORDER BY rowid`,
      [after, after + batchSize],
    );
    if (rows.length > 0) take(rows);
  }
}

/** Empties everything but the settings, then lets `fill` put other records in. */
export async function replaceRecords(sql: Sql, fill?: () => Promise<void>): Promise<void> {
  // Building an index once is several times faster than keeping it up through years of rows.
  const indexes = await sql.all<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'eventGroups' AND sql NOT NULL",
  );
  for (const index of indexes) await sql.exec(`DROP INDEX ${index.name}`);
  for (const table of CHILDREN_FIRST) await sql.run(`DELETE FROM ${table}`);
  await fill?.();
  for (const index of indexes) await sql.exec(index.sql);
}

/** Deleted rows stay readable in free pages and in the write-ahead log until this rewrites both. */
export function eraseFreeSpace(sql: Sql): Promise<void> {
  return sql.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
