import type { Clock } from '../clock';
import type { Language } from '../model';
import { createDatabase, type Connection, type Database } from './database';
import { prepareDatabase } from './open';
import { createWriter, type Writer } from './writer';

/** The device's database files. A damaged one stays where it is, and the next generation takes over. */
export interface DatabaseFiles {
  open(name: string): Promise<Connection>;
  remove(name: string): Promise<void>;
  /** How many databases have been set aside. */
  readGeneration(): number;
  /** Takes effect whole or not at all. */
  startGeneration(generation: number): void;
}

/** The holder of the app's one connection. Make one for the whole process. */
export interface Storage {
  /** The database, brought up to date. Call it again to retry. */
  open(): Promise<Database>;
  /** The database as it is, for reading what is left of a damaged one. */
  openUnchecked(): Promise<Database>;
  /** Fills a new file, and only then sets the present one aside. */
  replace(fill: (writer: Writer) => Promise<void>): Promise<void>;
  /** Deletes the files that were set aside, and what deleted rows left in free pages and the log. */
  eraseTraces(): Promise<void>;
}

function fileName(generation: number): string {
  return generation === 0 ? 'garden.db' : `garden-${generation}.db`;
}

export function createStorage(files: DatabaseFiles, deviceLanguage: Language, clock: Clock): Storage {
  let current: Database | undefined;

  async function connect(generation: number): Promise<Database> {
    return createDatabase(await files.open(fileName(generation)));
  }

  async function openUnchecked(): Promise<Database> {
    return (current ??= await connect(files.readGeneration()));
  }

  const close = (connection: Connection): Promise<void> => connection.close();

  return {
    openUnchecked,

    async open() {
      const database = await openUnchecked();
      await prepareDatabase(database, deviceLanguage, clock().today);
      return database;
    },

    async replace(fill) {
      const generation = files.readGeneration() + 1;
      const next = await connect(generation);
      try {
        await prepareDatabase(next, deviceLanguage, clock().today);
        await next.transaction((sql) => fill(createWriter(sql)));
      } finally {
        await next.maintain(close);
      }
      const damaged = current;
      current = undefined;
      await damaged?.maintain(close);
      files.startGeneration(generation);
    },

    async eraseTraces() {
      for (let generation = 0; generation < files.readGeneration(); generation++) {
        await files.remove(fileName(generation));
      }
      await current?.maintain((connection) => connection.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'));
    },
  };
}
