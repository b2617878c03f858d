// Reads and writes of whole tables, for backups and "Delete all data".
import type { LocalDate } from '../time/dates';
import { selectByPosition } from './bulk-statements';
import { onlyRow, type Reader, type Sql } from './database';
import { TABLE_NAMES, type TableName } from './tables';
import type { Writer } from './writer';

/** Emptied in this order, the tables leave the foreign keys nothing to do. */
const CHILDREN_FIRST = TABLE_NAMES.filter((table) => table !== 'settings').reverse();

export interface Totals {
  groups: number;
  fertilizers: number;
  feedings: number;
  latestFeeding: LocalDate | null;
}

export function readTotals(reader: Reader): Promise<Totals> {
  return onlyRow(
    reader,
    `SELECT (SELECT count(*) FROM groups) AS groups,
       (SELECT count(*) FROM fertilizers) AS fertilizers,
       (SELECT count(*) FROM feedingEvents) AS feedings,
       (SELECT max(date) FROM feedingEvents) AS latestFeeding`,
  );
}

export async function countRows(reader: Reader, tables: readonly TableName[]): Promise<number> {
  const counts = tables.map((table) => `(SELECT count(*) FROM ${table})`);
  return (await onlyRow<{ total: number }>(reader, `SELECT ${counts.join(' + ')} AS total`)).total;
}

/** Hands over the table's rows in stored order, a batch at a time. */
export async function readInBatches(
  reader: Reader,
  table: TableName,
  batchSize: number,
  take: (rows: object[]) => void,
): Promise<void> {
  const { last } = await onlyRow<{ last: number | null }>(reader, `SELECT max(rowid) AS last FROM ${table}`);
  // By ranges of rowid, since OFFSET would walk past all the earlier rows for each batch.
  for (let after = 0; after < (last ?? 0); after += batchSize) {
    take(await selectByPosition(reader, table, after + 1, after + batchSize));
  }
}

/** Empties everything but the settings, then lets `fill` put other records in. */
export function replaceRecords(writer: Writer, fill?: (sql: Sql) => Promise<void>): Promise<void> {
  return writer.unrecorded(async (sql) => {
    // Building an index once is several times faster than keeping it up through years of rows.
    const indexes = await sql.all<{ name: string; sql: string }>(
      "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'eventGroups' AND sql NOT NULL",
    );
    for (const index of indexes) await sql.exec(`DROP INDEX ${index.name}`);
    for (const table of CHILDREN_FIRST) await sql.run(`DELETE FROM ${table}`);
    await fill?.(sql);
    for (const index of indexes) await sql.exec(index.sql);
  });
}
