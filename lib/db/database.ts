import { createQueue } from '../queue';

export type SqlValue = string | number | null;

export interface Reader {
  all<Row>(source: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface Sql extends Reader {
  /** Runs one statement with bound values. */
  run(source: string, values?: SqlValue[]): Promise<void>;
  /** Runs a script that takes no values. */
  exec(source: string): Promise<void>;
}

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in Node. */
export interface Connection extends Sql {
  inTransaction(): Promise<boolean>;
  close(): Promise<void>;
}

export interface Database {
  /** Runs `job` alone on the connection, so its reads agree with each other. It cannot write. */
  read<Value>(job: (reader: Reader) => Promise<Value>): Promise<Value>;
  /** Keeps all that `job` writes, or none of it if it throws. `onCommit` runs before any later job. */
  transaction<Value>(job: (sql: Sql) => Promise<Value>, onCommit?: (value: Value) => void): Promise<Value>;
  /** For pragmas and VACUUM, which no transaction may hold. */
  maintain<Value>(job: (connection: Connection) => Promise<Value>): Promise<Value>;
}

export function readOnly(sql: Reader): Reader {
  return {
    async all(source, values) {
      if (!source.startsWith('SELECT ')) throw new Error(`A reader runs only SELECT: ${source}`);
      return sql.all(source, values);
    },
  };
}

/**
 * Puts one queue in front of the connection. expo-sqlite's own transaction helpers either let other
 * statements into the transaction, or open a second connection on which foreign keys are off.
 */
export function createDatabase(connection: Connection): Database {
  const enqueue = createQueue();
  return {
    read: (job) => enqueue(() => job(readOnly(connection))),
    maintain: (job) => enqueue(() => job(connection)),
    transaction: (job, onCommit) =>
      enqueue(async () => {
        // Outside the try: a BEGIN that fails has nothing of its own to roll back.
        await connection.exec('BEGIN IMMEDIATE');
        try {
          const value = await job(connection);
          await connection.exec('COMMIT');
          onCommit?.(value);
          return value;
        } catch (error) {
          // SQLite has already rolled back after some errors, a full disk among them.
          if (await connection.inTransaction()) await connection.exec('ROLLBACK');
          throw error;
        }
      }),
  };
}

/** For a query that always gives one row. */
export async function onlyRow<Row>(reader: Reader, source: string, values?: SqlValue[]): Promise<Row> {
  const [row] = await reader.all<Row>(source, values);
  if (row === undefined) throw new Error(`No row from: ${source}`);
  return row;
}
