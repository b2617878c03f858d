import { DEFAULT_SETTINGS, type Language } from '../model';
import { createDatabase, onlyRow, type Connection, type Database } from './database';
import { MIGRATIONS } from './migrations';
import { insertRows } from './bulk-statements';

const CONNECTION_SETTINGS = `
  -- Only a new file takes this. An import costs a call to storage for each page, so larger pages speed it up.
  PRAGMA page_size = 16384;
  -- 32 MB. The default 2 MB cannot hold the pages that a large import keeps coming back to.
  PRAGMA cache_size = -32000;
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL`;

/** A reason for not opening that the grower can act on. */
export class CannotOpen extends Error {
  constructor(readonly reason: 'newerVersion' | 'otherTab') {
    super(`The database cannot be opened: ${reason}`);
  }
}

/** Brings the database up to date. If that fails, it throws and the file stays as it was. */
export async function openDatabase(
  connection: Connection,
  deviceLanguage: Language,
  migrations = MIGRATIONS,
): Promise<Database> {
  const { user_version: version } = await onlyRow<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
  );
  const schemaVersion = migrations.length;
  if (version > schemaVersion) throw new CannotOpen('newerVersion');

  await connection.exec(CONNECTION_SETTINGS);
  const database = createDatabase(connection);
  if (version === schemaVersion) return database;

  await database.transaction(async (sql) => {
    for (const script of migrations.slice(version)) await sql.exec(script);
    if (version === 0) {
      await insertRows(sql, 'settings', [{ ...DEFAULT_SETTINGS, language: deviceLanguage, schemaVersion }]);
    }
    await sql.run('UPDATE settings SET schemaVersion = ?', [schemaVersion]);
    await sql.exec(`PRAGMA user_version = ${schemaVersion}`);
  });
  return database;
}
