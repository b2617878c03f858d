// Reads what is left of a damaged file. Nothing here changes it.
import * as fields from '../field-rules';
import type { Connection, Database, SqlValue } from './database';
import { faultOf } from './faults';
import { columnsFollowing, TABLE_NAMES, type TableName } from './tables';

type Remnant = Record<string, SqlValue | boolean | number[]> & { position: number };

/** The rows of a table that still read, unchecked, and whether those are all. */
export interface Remnants {
  rows: object[];
  whole: boolean;
}

const BATCH_SIZE = 1024;
const LAST_POSITION = 2 ** 31;

/** Null where the statement meets damage. */
async function attempt<Row>(
  connection: Connection,
  source: string,
  values?: SqlValue[],
): Promise<Row[] | null> {
  try {
    return await connection.all<Row>(source, values);
  } catch (error) {
    if (faultOf(error) === 'damaged') return null;
    throw error;
  }
}

/** Reads up to each damaged page, then strides on, further each time, until a row reads again. */
async function readTable(connection: Connection, table: TableName): Promise<Remnants> {
  const source = `SELECT rowid AS position, * FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT ?`;
  const rows: Remnant[] = [];
  let [passed, stride, limit] = [0, 1, BATCH_SIZE];
  let whole = true;
  while (passed < LAST_POSITION) {
    const batch = await attempt<Remnant>(connection, source, [passed + stride, limit]);
    whole &&= batch !== null;
    if (batch === null && limit > 1) limit /= 2;
    else if (batch === null) [passed, stride] = [passed + stride, 2 * stride];
    // A long stride may have passed good rows too, so it starts again from the last failure.
    else if (stride > 1) stride = 1;
    else if (batch.length === 0) break;
    else {
      rows.push(...batch);
      [passed, limit] = [Math.max(passed + 1, ...batch.map(({ position }) => position)), BATCH_SIZE];
    }
  }
  for (const flag of columnsFollowing(table, fields.flag)) {
    for (const row of rows) row[flag] = Boolean(row[flag]);
  }
  for (const list of columnsFollowing(table, fields.months)) {
    for (const row of rows) row[list] = String(row[list]).match(/\d+/g)?.map(Number) ?? null;
  }
  return { rows, whole };
}

export function readRemnants(database: Database): Promise<Record<TableName, Remnants>> {
  return database.maintain(async (connection) => {
    // With this, SQLite reads a file that is shorter than its header says.
    await connection.exec('PRAGMA writable_schema = ON');
    try {
      const tables = [];
      for (const table of TABLE_NAMES) tables.push([table, await readTable(connection, table)]);
      return Object.fromEntries(tables);
    } finally {
      await connection.exec('PRAGMA writable_schema = RESET');
    }
  });
}

export function passesIntegrityCheck(database: Database): Promise<boolean> {
  return database.maintain(async (connection) => {
    const findings = await attempt<{ integrity_check: string }>(connection, 'PRAGMA integrity_check(1)');
    return findings?.[0]?.integrity_check === 'ok';
  });
}
