import { createHash } from 'node:crypto';

import BetterSqlite from 'better-sqlite3';

import type { Connection, SqlValue } from '@/lib/db/database';

export class NodeConnection implements Connection {
  readonly sqlite: BetterSqlite.Database;
  /** Sees each statement before it runs, and may throw in its place. */
  beforeStatement: (source: string, values: SqlValue[]) => void = () => {};

  constructor(file = ':memory:') {
    this.sqlite = new BetterSqlite(file);
    // Off, as in expo-sqlite, so that a missing pragma is caught.
    this.sqlite.pragma('foreign_keys = OFF');
  }

  async exec(source: string) {
    this.beforeStatement(source, []);
    this.sqlite.exec(source);
  }

  async run(source: string, values: SqlValue[] = []) {
    this.beforeStatement(source, values);
    this.sqlite.prepare(source).run(values);
  }

  async all<Row>(source: string, values: SqlValue[] = []) {
    this.beforeStatement(source, values);
    // Copied, because Jest takes objects made by native code for another type.
    return Array.from(this.sqlite.prepare(source).all(values), (row) => ({ ...(row as Row) }));
  }

  async inTransaction() {
    return this.sqlite.inTransaction;
  }

  fingerprint(): string {
    return createHash('sha256').update(JSON.stringify(this.dump())).digest('hex');
  }

  /** Every row of every table. */
  dump(): Record<string, Record<string, SqlValue>[]> {
    const tables = this.sqlite.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'").pluck().all();
    const rowsOf = (table: unknown) =>
      Array.from(this.sqlite.prepare(`SELECT * FROM ${table}`).all(), (row) => JSON.stringify(row))
        .sort()
        .map((row) => JSON.parse(row));
    return Object.fromEntries(tables.map((table) => [table, rowsOf(table)]));
  }
}
