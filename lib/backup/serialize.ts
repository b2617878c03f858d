import type { Sql } from '../db/database';
import { countRows, readInBatches } from '../db/whole-tables';
import type { Row } from '../db/bulk-statements';
import { readSettings } from '../db/settings';
import { BACKUP_VERSION, LIST_NAMES, ROW_SCHEMAS } from './format';
import { BATCH_SIZE, trackProgress, type OnProgress } from './progress';

function toJson(row: Row): string {
  return JSON.stringify('enabled' in row ? { ...row, enabled: Boolean(row.enabled) } : row);
}

function joinBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

/** The whole database as a backup file, a row on each line so that a refusal's row can be found. */
export async function serializeBackup(
  sql: Sql,
  exportedAt: string,
  onProgress: OnProgress,
): Promise<Uint8Array<ArrayBuffer>> {
  const advance = trackProgress(await countRows(sql, LIST_NAMES), onProgress);
  // Encoded piece by piece: as one string, a file with any Hindi in it takes two bytes for every letter.
  const parts: Uint8Array[] = [];
  const write = (text: string): void => void parts.push(new TextEncoder().encode(text));

  write(`{\n"schemaVersion":${BACKUP_VERSION},\n"exportedAt":"${exportedAt}",\n`);
  for (const table of LIST_NAMES) {
    write(`"${table}":[\n`);
    let separator = '';
    await readInBatches(sql, table, Object.keys(ROW_SCHEMAS[table].entries), BATCH_SIZE, (rows) => {
      write(separator + rows.map(toJson).join(',\n'));
      separator = ',\n';
      advance(rows.length);
    });
    write('\n],\n');
  }
  const settings = { ...(await readSettings(sql)), schemaVersion: BACKUP_VERSION };
  write(`"settings":${JSON.stringify(settings)}\n}\n`);
  return joinBytes(parts);
}
