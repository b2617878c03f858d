import { cellsOf, deleteByKey, selectByKey, upsertRows } from './bulk-statements';
import { readOnly, type Reader, type Sql } from './database';
import { storedColumns, TABLE_NAMES, TABLES, type Key, type StoredRow, type TableName } from './tables';

/** Puts back the rows that one step of a write replaced. */
type PutBack = (writer: Writer) => Promise<unknown>;

/** All that a write replaced, the latest first. Undo plays it back. */
export type Replaced = readonly PutBack[];

/** One step of a write: the rows that had some keys, and those that have them now. */
export interface Revision<Name extends TableName = TableName> {
  table: Name;
  before: StoredRow<Name>[];
  after: StoredRow<Name>[];
}

/** The means to change rows within one transaction. It keeps a record of what it changed. */
export interface Writer extends Reader {
  readonly changedTables: ReadonlySet<TableName>;
  readonly replaced: Replaced;
  /** In order. Null stands for a change that was too wide to record. */
  readonly revisions: readonly (Revision | null)[];
  /** Turns the rows that have these keys into what `revise` makes of them. Says whether any differed. */
  revise<Name extends TableName>(
    table: Name,
    keys: Key<Name>[],
    revise: (stored: StoredRow<Name>[]) => StoredRow<Name>[],
  ): Promise<boolean>;
  /** For changes too wide to record, which have no Undo. Every table counts as changed. */
  unrecorded(change: (sql: Sql) => Promise<void>): Promise<void>;
}

function fingerprints(rows: object[], columns: readonly string[]): string[] {
  return cellsOf(rows, columns).map((cells) => JSON.stringify(cells));
}

function sameRows(table: TableName, first: object[], second: object[]): boolean {
  const content = (rows: object[]): string => fingerprints(rows, storedColumns(table)).sort().join();
  return first.length === second.length && content(first) === content(second);
}

/** A row that stays is updated in place, since deleting it would cascade. */
function keysToClear<Name extends TableName>(table: Name, keys: Key<Name>[], rows: object[]): Key<Name>[] {
  if ('sharedKey' in TABLES[table]) return keys;
  const kept = new Set<string | undefined>(fingerprints(rows, TABLES[table].key));
  const asked = fingerprints(keys, TABLES[table].key);
  return keys.filter((_, index) => !kept.has(asked[index]));
}

export function createWriter(sql: Sql): Writer {
  const changedTables = new Set<TableName>();
  const replaced: PutBack[] = [];
  const revisions: (Revision | null)[] = [];
  return {
    ...readOnly(sql),
    changedTables,
    replaced,
    revisions,

    async revise(table, keys, revise) {
      const before = await selectByKey(sql, table, keys);
      const after = revise(before);
      if (sameRows(table, before, after)) return false;
      const cleared = before.length === 0 ? [] : keysToClear(table, keys, after);
      if (cleared.length > 0) await deleteByKey(sql, table, cleared);
      if (after.length > 0) await upsertRows(sql, table, after);
      changedTables.add(table);
      revisions.push({ table, before, after });
      replaced.unshift((writer) => writer.revise(table, keys, () => before));
      return true;
    },

    async unrecorded(change) {
      await change(sql);
      revisions.push(null);
      for (const table of TABLE_NAMES) changedTables.add(table);
    },
  };
}

/** The record with its timestamps. `updatedAt` moves only if a value does. */
export function stamped<Values extends object>(
  values: Values,
  stored: (Values & { createdAt: string; updatedAt: string }) | undefined,
  at: string,
): Values & { createdAt: string; updatedAt: string } {
  const [given, kept] = fingerprints([values, stored ?? {}], Object.keys(values));
  if (stored && given === kept) return stored;
  return { ...values, createdAt: stored?.createdAt ?? at, updatedAt: at };
}
