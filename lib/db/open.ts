import { DEFAULT_SETTINGS, type Language } from '../rules/choices';
import { completedChoice } from '../rules/schedule';
import type { LocalDate } from '../time/dates';
import { insertRows } from './bulk-statements';
import { checkDefinitions, checkStateTables, readCheckedState, requireSound } from './checks';
import { onlyRow, type Database, type Reader, type Sql } from './database';
import { StorageError } from './faults';
import { MIGRATIONS } from './migrations';
import { revisePairs } from './schedules';
import { createWriter } from './writer';

const CONNECTION_SETTINGS = `
  -- Only a new file takes this. An import costs a call to storage for each page, so larger pages speed it up.
  PRAGMA page_size = 16384;
  -- 32 MB. The default 2 MB cannot hold the pages that a large import keeps coming back to.
  PRAGMA cache_size = -32000;
  PRAGMA foreign_keys = ON`;

const READY_FOR_WRITES = `
  -- Merges the log that earlier releases kept. SQLite takes a damaged frame for a log's end, and says nothing.
  PRAGMA journal_mode = DELETE;
  -- Changes nothing, and fails where a garbled header forbids writes.
  DELETE FROM settings WHERE false`;

export async function isBlank(reader: Reader): Promise<boolean> {
  return (await reader.all('SELECT 1 FROM pragma_page_count WHERE page_count = 0')).length > 0;
}

async function readVersion(reader: Reader): Promise<number> {
  const { version, tables } = await onlyRow<{ version: number; tables: string }>(
    reader,
    `SELECT user_version AS version,
       (SELECT json_group_object(name, sql) FROM sqlite_schema WHERE type = 'table') AS tables
     FROM pragma_user_version`,
  );
  if (version === 0 && (await isBlank(reader))) return version;
  const definitions: Partial<Record<string, string>> = JSON.parse(tables);
  if (version <= MIGRATIONS.length) checkDefinitions(definitions);
  // Only a damaged header disagrees with the settings. It must not be migrated, or wait for an update.
  const [settings] = definitions.settings
    ? await reader.all<{ schemaVersion?: number }>('SELECT * FROM settings')
    : [];
  requireSound(settings?.schemaVersion === version);
  return version;
}

async function migrate(sql: Sql, version: number, language: Language, today: LocalDate): Promise<void> {
  const schemaVersion = MIGRATIONS.length;
  // A script that rewrites a damaged table could leave it looking sound.
  if (version > 0) await checkStateTables(sql);
  for (const script of MIGRATIONS.slice(version)) await sql.exec(script);
  if (version === 0) {
    await insertRows(sql, 'settings', [
      { ...DEFAULT_SETTINGS, id: 1, language, schemaVersion, awaitsPermission: false },
    ]);
  }
  const state = await readCheckedState(sql);
  await revisePairs({ writer: createWriter(sql), state }, state.schedules, (schedule, fertilizer) =>
    completedChoice(schedule, fertilizer, today),
  );
  await sql.run('UPDATE settings SET schemaVersion = ?', [schemaVersion]);
  await sql.exec(`PRAGMA user_version = ${schemaVersion}`);
}

/** Brings the database up to date. If that fails, it throws and the records stay as they were. */
export async function prepareDatabase(
  database: Database,
  deviceLanguage: Language,
  today: LocalDate,
): Promise<void> {
  const version = await database.read(readVersion);
  if (version > MIGRATIONS.length) throw new StorageError('newerVersion');

  await database.maintain((connection) => connection.exec(CONNECTION_SETTINGS));
  if (version < MIGRATIONS.length) {
    await database.transaction((sql) => migrate(sql, version, deviceLanguage, today));
  }
  await database.maintain((connection) => connection.exec(READY_FOR_WRITES));
}
