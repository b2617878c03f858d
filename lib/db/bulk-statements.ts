// Statements for any table. Rows travel as one JSON value, because each call is a round trip to another thread.
import * as fields from '../forms/field-rules';
import { onlyRow, type Reader, type Sql, type SqlValue } from './database';
import {
  columnsFollowing,
  storedColumns,
  TABLES,
  type Key,
  type Row,
  type StoredRow,
  type TableName,
} from './tables';

/** The rows' values in the order of `columns`. */
export function cellsOf(rows: object[], columns: readonly string[]): unknown[][] {
  return rows.map((row) => columns.map((column) => (row as Record<string, unknown>)[column]));
}

function selectBoundCells(columns: readonly string[]): string {
  return `SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM jsonb_each(?)`;
}

/** A subquery that gives the matching rows as a JSON array of objects. */
export function rowsAsJson(table: TableName, columns: string[], where = 'true'): string {
  const flags = columnsFollowing(table, fields.flag);
  const amounts = columnsFollowing(table, fields.amount);
  const lists = columnsFollowing(table, fields.months);
  const members = columns.map((column) => {
    if (flags.includes(column)) return `'${column}', json(iif(${column}, 'true', 'false'))`;
    if (lists.includes(column)) return `'${column}', json(${column})`;
    // Left to itself, SQLite would round an amount to 15 digits.
    return `'${column}', ${amounts.includes(column) ? `json(lower(quote(${column})))` : column}`;
  });
  return `(SELECT json_group_array(json_object(${members.join()})) FROM ${table} WHERE ${where})`;
}

async function selectJson<Value>(reader: Reader, subquery: string, values: SqlValue[]): Promise<Value> {
  return JSON.parse((await onlyRow<{ json: string }>(reader, `SELECT ${subquery} AS json`, values)).json);
}

export function selectByPosition<Name extends TableName>(
  reader: Reader,
  table: Name,
  first: number,
  last: number,
): Promise<Row<Name>[]> {
  const columns = Object.keys(TABLES[table].columns);
  return selectJson(reader, rowsAsJson(table, columns, 'rowid BETWEEN ? AND ?'), [first, last]);
}

function matchKeys<Name extends TableName>(table: Name, keys: Key<Name>[]): [where: string, json: string] {
  const { key } = TABLES[table];
  return [`(${key.join()}) IN (${selectBoundCells(key)})`, JSON.stringify(cellsOf(keys, key))];
}

/** Each row carries its rowid, so that putting it back also restores its place in lists and exports. */
export function selectByKey<Name extends TableName>(
  reader: Reader,
  table: Name,
  keys: Key<Name>[],
): Promise<StoredRow<Name>[]> {
  const [where, json] = matchKeys(table, keys);
  return selectJson(reader, rowsAsJson(table, ['rowid', ...storedColumns(table)], where), [json]);
}

export function deleteByKey<Name extends TableName>(sql: Sql, table: Name, keys: Key<Name>[]): Promise<void> {
  const [where, json] = matchKeys(table, keys);
  return sql.run(`DELETE FROM ${table} WHERE ${where}`, [json]);
}

function insert(
  sql: Sql,
  table: TableName,
  columns: string[],
  rows: object[],
  onConflict = '',
): Promise<void> {
  // SQLite needs a WHERE to tell an upsert's ON from a join's.
  return sql.run(
    `INSERT INTO ${table} (${columns.join()}) ${selectBoundCells(columns)} WHERE true ${onConflict}`,
    [JSON.stringify(cellsOf(rows, columns))],
  );
}

export function insertRows<Name extends TableName>(
  sql: Sql,
  table: Name,
  rows: StoredRow<Name>[],
): Promise<void> {
  return insert(sql, table, storedColumns(table), rows);
}

export function upsertRows<Name extends TableName>(
  sql: Sql,
  table: Name,
  rows: StoredRow<Name>[],
): Promise<void> {
  const key: readonly string[] = TABLES[table].key;
  const columns = storedColumns(table);
  const assignments = columns
    .filter((column) => !key.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  const action = assignments.length === 0 ? 'NOTHING' : `UPDATE SET ${assignments.join()}`;
  return insert(sql, table, ['rowid', ...columns], rows, `ON CONFLICT DO ${action}`);
}
