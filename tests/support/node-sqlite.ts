import { createHash } from 'node:crypto';
import { rmSync } from 'node:fs';

import BetterSqlite from 'better-sqlite3';

import type { Connection, SqlValue } from '@/lib/db/database';
import type { DatabaseFiles } from '@/lib/db/storage';

export class NodeConnection implements Connection {
  readonly sqlite: BetterSqlite.Database;
  /** Sees each statement before it runs, and may throw in its place or hold it up. */
  beforeStatement: (source: string, values: SqlValue[]) => unknown = () => {};

  constructor(file = ':memory:') {
    // As in expo-sqlite: no waiting for a lock, no defensive mode, and foreign keys off until they are asked for.
    this.sqlite = new BetterSqlite(file, { timeout: 0 }).unsafeMode();
    this.sqlite.pragma('foreign_keys = OFF');
  }

  async exec(source: string) {
    await this.beforeStatement(source, []);
    this.sqlite.exec(source);
  }

  async run(source: string, values: SqlValue[] = []) {
    await this.beforeStatement(source, values);
    this.sqlite.prepare(source).run(values);
  }

  async all<Row>(source: string, values: SqlValue[] = []) {
    await this.beforeStatement(source, values);
    // Copied, because Jest takes objects made by native code for another type.
    return Array.from(this.sqlite.prepare(source).all(values), (row) => ({ ...(row as Row) }));
  }

  async inTransaction() {
    return this.sqlite.inTransaction;
  }

  async close() {
    this.sqlite.close();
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

/** The first database is `file`, and those that replace it lie beside it. */
export class NodeFiles implements DatabaseFiles {
  /** The one that was opened last. Opening a file again shares its connection, as expo-sqlite does. */
  connection: NodeConnection;
  private generation = 0;

  constructor(private readonly file: string) {
    this.connection = new NodeConnection(file);
  }

  private pathOf(name: string) {
    return name === 'garden.db' ? this.file : `${this.file}.${name}`;
  }

  async open(name: string) {
    const { open, name: path } = this.connection.sqlite;
    if (!open || path !== this.pathOf(name)) this.connection = new NodeConnection(this.pathOf(name));
    return this.connection;
  }

  async remove(name: string) {
    rmSync(this.pathOf(name), { force: true });
  }

  readGeneration() {
    return this.generation;
  }

  startGeneration(generation: number) {
    this.generation = generation;
  }
}
