import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, rmSync } from 'node:fs';

import BetterSqlite from 'better-sqlite3';

import type { Connection, SqlValue } from '@/lib/db/database';
import { fileName, type DatabaseFiles } from '@/lib/db/storage';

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

/** The first database is `file`. Those that replace it lie beside it, as does the mark that it was used. */
export class NodeFiles implements DatabaseFiles {
  private readonly connections = new Map<string, NodeConnection>();
  private readonly inMemory: boolean;
  private generation = 0;
  private used = false;

  constructor(private readonly file: string) {
    this.inMemory = file === ':memory:';
    this.connections.set(fileName(0), new NodeConnection(file));
  }

  /** The latest connection to the file in use. */
  get connection(): NodeConnection {
    return this.connections.get(fileName(this.generation)) as NodeConnection;
  }

  private pathOf(name: string) {
    return this.inMemory || name === fileName(0) ? this.file : `${this.file}.${name}`;
  }

  /** Opening a file again shares its connection, as expo-sqlite does. */
  async open(name: string) {
    const last = this.connections.get(name);
    const connection = last?.sqlite.open ? last : new NodeConnection(this.pathOf(name));
    this.connections.set(name, connection);
    return connection;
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

  async wasUsed() {
    return this.inMemory ? this.used : existsSync(this.pathOf('used'));
  }

  markUsed() {
    if (this.inMemory) this.used = true;
    else mkdirSync(this.pathOf('used'), { recursive: true });
  }
}
