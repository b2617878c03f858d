import { createQueue } from '../queue';

export type SqlValue = string | number | null;

export interface Sql {
  /** Runs one statement with bound values. */
  run(source: string, values?: SqlValue[]): Promise<void>;
  all<Row>(source: string, values?: SqlValue[]): Promise<Row[]>;
  /** Runs a script that takes no values. */
  exec(source: string): Promise<void>;
}

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in Node. */
export interface Connection extends Sql {
  inTransaction(): Promise<boolean>;
}

export interface Database {
  /** Runs `job` alone on the connection, outside any transaction, so its reads agree with each other. */
  read<Value>(job: (sql: Sql) => Promise<Value>): Promise<Value>;
  /** Keeps all that `job` writes, or none of it if it throws. */
  transaction<Value>(job: (sql: Sql) => Promise<Value>): Promise<Value>;
}

/**
 * Puts one queue in front of the connection. expo-sqlite's own transaction helpers either let other
 * statements into the transaction, or open a second connection on which foreign keys are off.
 */
export function createDatabase(connection: Connection): Database {
  const enqueue = createQueue();

  // SQLite has already rolled back after some errors, a full disk among them.
  async function rollBackIfOpen(): Promise<void> {
    if (await connection.inTransaction()) await connection.exec('ROLLBACK');
  }

  return {
    read: (job) => enqueue(() => job(connection)),
    transaction: (job) =>
      enqueue(async () => {
        try {
          await connection.exec('BEGIN IMMEDIATE');
          const value = await job(connection);
          await connection.exec('COMMIT');
          return value;
        } catch (error) {
          await rollBackIfOpen();
          throw error;
        }
      }),
  };
}

/** For a query that always gives one row. */
export async function onlyRow<Row>(sql: Sql, source: string, values?: SqlValue[]): Promise<Row> {
  const [row] = await sql.all<Row>(source, values);
  if (row === undefined) throw new Error(`No row from: ${source}`);
  return row;
}
