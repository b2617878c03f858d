// Reads what is left of a damaged file, in any released format. Nothing here changes it.
import * as fields from '../forms/field-rules';
import type { Database, Reader, SqlValue } from './database';
import { faultOf } from './faults';
import { columnsFollowing, type TableName } from './tables';

/** A row that still reads. Any of its values may be garbled. */
export type Remnant = Record<string, unknown>;

const BATCH_SIZE = 1024;
const LAST_POSITION = 2 ** 31;

/** Null where the rows cannot be read. Damage fails in many ways: a lost table, an absurd length, a bad sector. */
async function attempt(reader: Reader, source: string, values?: SqlValue[]): Promise<Remnant[] | null> {
  try {
    return await reader.all<Remnant>(source, values);
  } catch (error) {
    if ((faultOf(error) ?? 'damaged') === 'damaged') return null;
    throw error;
  }
}

/**
 * Reads up to each damaged page, then strides on, further each time, until a new row reads. It counts rows and
 * never follows their ids, since a garbled one would lead past all the rest.
 */
async function readAroundDamage(reader: Reader, table: TableName): Promise<Remnant[]> {
  const source = `SELECT rowid AS position, * FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT ?`;
  const rows = new Map<string, Remnant>();
  let [passed, stride, limit] = [0, 1, BATCH_SIZE];
  while (passed < LAST_POSITION) {
    const batch = await attempt(reader, source, [passed + stride, limit]);
    const atEnd = batch !== null && batch.length < limit;
    const leadsOn = batch !== null && (atEnd || batch.some((row) => !rows.has(JSON.stringify(row))));
    if (batch === null && limit > 1) limit /= 2;
    else if (!leadsOn) [passed, stride] = [passed + stride, 2 * stride];
    // A long stride may have passed good rows too, so it starts again from the last failure.
    else if (stride > 1) stride = 1;
    else {
      for (const row of batch) rows.set(JSON.stringify(row), row);
      if (atEnd) break;
      [passed, limit] = [passed + batch.length, BATCH_SIZE];
    }
  }
  return [...rows.values()];
}

async function readTable(reader: Reader, table: TableName): Promise<Remnant[]> {
  const rows = (await attempt(reader, `SELECT * FROM ${table}`)) ?? (await readAroundDamage(reader, table));
  for (const flag of columnsFollowing(table, fields.flag)) {
    for (const row of rows) if (row[flag] === 0 || row[flag] === 1) row[flag] = row[flag] === 1;
  }
  for (const list of columnsFollowing(table, fields.months)) {
    for (const row of rows) row[list] = String(row[list]).match(/\d+/g)?.map(Number) ?? null;
  }
  return rows;
}

export function readRemnants<Name extends TableName>(
  database: Database,
  tables: readonly Name[],
): Promise<Record<Name, Remnant[]>> {
  return database.maintain(async (connection) => {
    // With this, SQLite reads a file that is shorter than its header says.
    await connection.exec('PRAGMA writable_schema = ON');
    try {
      const remnants = [];
      for (const table of tables) remnants.push([table, await readTable(connection, table)]);
      return Object.fromEntries(remnants);
    } finally {
      await connection.exec('PRAGMA writable_schema = RESET');
    }
  });
}
