import type { Language } from '../rules/choices';
import type { Clock } from '../time/clock';
import { requireSound } from './checks';
import { createDatabase, type Connection, type Database } from './database';
import { faultOf } from './faults';
import { isBlank, prepareDatabase } from './open';
import { createWriter, type Writer } from './writer';

/** The device's database files. A damaged one stays where it is, and a later generation takes over. */
export interface DatabaseFiles {
  /** Makes the file if it is missing. */
  open(name: string): Promise<Connection>;
  remove(name: string): Promise<void>;
  /** The number of the file in use. */
  readGeneration(): number;
  /** Takes effect whole or not at all. */
  startGeneration(generation: number): void;
  /** Whether something outside the database shows that the app has had one here. */
  wasUsed(): Promise<boolean>;
  markUsed(): void;
}

/** The holder of the app's one connection. Make one for the whole process. */
export interface Storage {
  /** The database, brought up to date. Call it again to retry. */
  open(): Promise<Database>;
  /** The database as it is, for reading what is left of a damaged one. */
  openUnchecked(): Promise<Database>;
  /** Fills a new file, and only then sets the present one aside. */
  replace(fill: (writer: Writer) => Promise<void>): Promise<void>;
  /** Runs `read` on each file that was set aside, the oldest first. */
  readSetAside<Value>(read: (database: Database) => Promise<Value>): Promise<Value[]>;
  /** Deletes every file but the one in use, and what deleted rows left in its free pages. */
  eraseTraces(): Promise<void>;
}

export function fileName(generation: number): string {
  return generation === 0 ? 'garden.db' : `garden-${generation}.db`;
}

const close = (connection: Connection): Promise<void> => connection.close();

async function hasContent(database: Database): Promise<boolean> {
  try {
    return !(await database.read(isBlank));
  } catch (error) {
    if (faultOf(error) === 'damaged') return true;
    throw error;
  }
}

export function createStorage(files: DatabaseFiles, deviceLanguage: Language, clock: Clock): Storage {
  let current: Database | undefined;

  async function connect(generation: number): Promise<Database> {
    return createDatabase(await files.open(fileName(generation)));
  }

  async function openUnchecked(): Promise<Database> {
    return (current ??= await connect(files.readGeneration()));
  }

  async function withFile<Value>(
    generation: number,
    job: (database: Database) => Promise<Value>,
  ): Promise<Value> {
    const database = await connect(generation);
    return job(database).finally(() => database.maintain(close));
  }

  /** A restore that was killed, or a marker that was lost, leaves records beyond the file in use. */
  async function nextVacantGeneration(): Promise<number> {
    let generation = files.readGeneration() + 1;
    while (await withFile(generation, hasContent)) generation++;
    return generation;
  }

  return {
    openUnchecked,

    async open() {
      const database = await openUnchecked();
      // To SQLite, an emptied or missing file is a new one.
      if (files.readGeneration() > 0 || (await files.wasUsed()))
        requireSound(!(await database.read(isBlank)));
      await prepareDatabase(database, deviceLanguage, clock().today);
      // Only now, so that a first launch that is killed is not taken for damage.
      files.markUsed();
      return database;
    },

    async replace(fill) {
      const generation = await nextVacantGeneration();
      try {
        await withFile(generation, async (next) => {
          await prepareDatabase(next, deviceLanguage, clock().today);
          await next.transaction((sql) => fill(createWriter(sql)));
        });
      } catch (error) {
        await files.remove(fileName(generation));
        throw error;
      }
      const damaged = current;
      current = undefined;
      await damaged?.maintain(close);
      files.startGeneration(generation);
    },

    async readSetAside(read) {
      const values = [];
      for (let generation = 0; generation < files.readGeneration(); generation++) {
        values.push(await withFile(generation, read));
      }
      return values;
    },

    async eraseTraces() {
      for (let generation = await nextVacantGeneration(); generation >= 0; generation--) {
        if (generation !== files.readGeneration()) await files.remove(fileName(generation));
      }
      await current?.maintain((connection) => connection.exec('VACUUM'));
    },
  };
}
