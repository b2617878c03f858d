import { DEFAULT_SETTINGS, type Language, type LocalDate } from '../model';
import { completedChoice } from '../schedule';
import { insertRows } from './bulk-statements';
import { onlyRow, type Connection, type Database, type Sql } from './database';
import { StorageError } from './faults';
import { MIGRATIONS } from './migrations';
import { revisePairs } from './schedules';
import { readState } from './state';
import { TABLE_NAMES } from './tables';
import { createWriter } from './writer';

const CONNECTION_SETTINGS = `
  -- Only a new file takes this. An import costs a call to storage for each page, so larger pages speed it up.
  PRAGMA page_size = 16384;
  -- 32 MB. The default 2 MB cannot hold the pages that a large import keeps coming back to.
  PRAGMA cache_size = -32000;
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL`;

async function readVersion(connection: Connection): Promise<number> {
  const { version, entries } = await onlyRow<{ version: number; entries: number }>(
    connection,
    'SELECT user_version AS version, (SELECT count(*) FROM sqlite_schema) AS entries FROM pragma_user_version',
  );
  if (version === MIGRATIONS.length || (version === 0 && entries === 0)) return version;
  // Only a damaged header disagrees with the settings. It must not be migrated, or wait for an update.
  const agreeing = await connection.all('SELECT 1 FROM settings WHERE schemaVersion = ?', [version]);
  if (agreeing.length === 0) throw new StorageError('damaged');
  return version;
}

async function completeChosenDates(sql: Sql, today: LocalDate): Promise<void> {
  const state = await readState(sql, TABLE_NAMES, null);
  await revisePairs({ writer: createWriter(sql), state }, state.schedules, (schedule, fertilizer) =>
    completedChoice(schedule, fertilizer, today),
  );
}

/** Brings the database up to date. If that fails, it throws and the file stays as it was. */
export async function prepareDatabase(
  database: Database,
  deviceLanguage: Language,
  today: LocalDate,
): Promise<void> {
  const version = await database.maintain(readVersion);
  const schemaVersion = MIGRATIONS.length;
  if (version > schemaVersion) throw new StorageError('newerVersion');

  await database.maintain((connection) => connection.exec(CONNECTION_SETTINGS));
  if (version === schemaVersion) return;

  await database.transaction(async (sql) => {
    for (const script of MIGRATIONS.slice(version)) await sql.exec(script);
    if (version === 0) {
      await insertRows(sql, 'settings', [
        { ...DEFAULT_SETTINGS, id: 1, language: deviceLanguage, schemaVersion, awaitsPermission: false },
      ]);
    }
    await completeChosenDates(sql, today);
    await sql.run('UPDATE settings SET schemaVersion = ?', [schemaVersion]);
    await sql.exec(`PRAGMA user_version = ${schemaVersion}`);
  });
}
