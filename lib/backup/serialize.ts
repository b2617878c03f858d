import type { Sql } from '../db/database';
import { countRows, readInBatches } from '../db/records';
import type { Row } from '../db/rows';
import { readSettings } from '../db/settings';
import {
  BACKUP_VERSION,
  BATCH_SIZE,
  LIST_NAMES,
  ROW_SCHEMAS,
  trackProgress,
  type OnProgress,
} from './format';

function toJson(row: Row): string {
  return JSON.stringify('enabled' in row ? { ...row, enabled: Boolean(row.enabled) } : row);
}

/** The whole database as a backup file's text, a row on each line so that a refusal's row can be found. */
export async function serializeBackup(sql: Sql, exportedAt: string, onProgress: OnProgress): Promise<string> {
  const advance = trackProgress(await countRows(sql, LIST_NAMES), onProgress);
  const members = [`"schemaVersion":${BACKUP_VERSION}`, `"exportedAt":"${exportedAt}"`];
  for (const table of LIST_NAMES) {
    const batches: string[] = [];
    await readInBatches(sql, table, Object.keys(ROW_SCHEMAS[table].entries), BATCH_SIZE, (rows) => {
      batches.push(rows.map(toJson).join(',\n'));
      advance(rows.length);
    });
    members.push(`"${table}":[\n${batches.join(',\n')}\n]`);
  }
  members.push(
    `"settings":${JSON.stringify({ ...(await readSettings(sql)), schemaVersion: BACKUP_VERSION })}`,
  );
  return `{\n${members.join(',\n')}\n}\n`;
}
