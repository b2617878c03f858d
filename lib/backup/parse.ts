import * as v from 'valibot';

import { problemOf } from '../forms/field-rules';
import { accept, refuse, type Result } from '../result';
import type { PickedFile } from '../services';
import {
  BACKUP_VERSION,
  LIST_NAMES,
  MAX_BACKUP_BYTES,
  settingsSchema,
  type Backup,
  type BackupLists,
  type BackupRefusal,
  type BadRow,
  type UncheckedBackup,
} from './format';
import { BATCH_SIZE, countListRows, trackProgress, type OnProgress } from './progress';
import { findBrokenReference } from './references';
import { clearLaterFields, rowSchemaOf, upgradeSchedules } from './upgrade';

/** Checks the whole file and touches no stored data. */
export async function parseBackup(
  file: Pick<PickedFile, 'size' | 'read'>,
  onProgress: OnProgress,
): Promise<Result<Backup, BackupRefusal>> {
  if (file.size > MAX_BACKUP_BYTES) return refuse({ reason: 'tooLarge' });
  const json = parseJson(await file.read());
  if (!json.ok) return json;
  const outline = checkOutline(json.value);
  if (!outline.ok) return outline;
  clearLaterFields(outline.value);

  const lists = await checkLists(outline.value, onProgress);
  if (!lists.ok) return lists;
  const settings = checkRow(settingsSchema, outline.value.settings, 'settings', 0);
  if (!settings.ok) return settings;
  const broken = findBrokenReference(lists.value);
  if (broken) return refuse(broken);
  return accept({ ...lists.value, schedules: upgradeSchedules(lists.value), settings: settings.value });
}

function parseJson(bytes: Uint8Array): Result<unknown, BackupRefusal> {
  let reason: 'notUtf8' | 'notJson' = 'notUtf8';
  try {
    // The decoder drops a byte-order mark, and refuses bytes that would come out as the wrong letters.
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    reason = 'notJson';
    return accept(JSON.parse(text));
  } catch {
    return refuse({ reason });
  }
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function checkOutline(json: unknown): Result<UncheckedBackup, BackupRefusal> {
  if (!isRecord(json) || !('schemaVersion' in json)) return refuse({ reason: 'notABackup' });
  const version = json.schemaVersion;
  if (typeof version === 'number' && version > BACKUP_VERSION) return refuse({ reason: 'newerVersion' });
  if (!Number.isInteger(version) || Number(version) < 1) return refuse({ reason: 'unknownVersion' });
  const table = LIST_NAMES.find((name) => !Array.isArray(json[name]));
  if (table) return refuse({ reason: 'missingTable', table });
  if (!isRecord(json.settings)) return refuse({ reason: 'missingTable', table: 'settings' });
  return accept(json as UncheckedBackup);
}

async function checkLists(
  file: UncheckedBackup,
  onProgress: OnProgress,
): Promise<Result<BackupLists, BadRow>> {
  const advance = trackProgress(countListRows(file), onProgress);
  for (const table of LIST_NAMES) {
    const rows = file[table];
    const schema = rowSchemaOf(table, file.schemaVersion);
    for (let index = 0; index < rows.length; index++) {
      const row = checkRow(schema, rows[index], table, index);
      if (!row.ok) return row;
      // Replaced in place, so that a large file is not held twice.
      rows[index] = row.value;
      if ((index + 1) % BATCH_SIZE === 0) {
        advance(BATCH_SIZE);
        // Lets the screen draw the progress.
        await new Promise((resolve) => setTimeout(resolve));
      }
    }
  }
  return accept(Object.fromEntries(LIST_NAMES.map((name) => [name, file[name]])) as BackupLists);
}

function checkRow<Row>(
  schema: v.GenericSchema<unknown, Row>,
  row: unknown,
  table: BadRow['table'],
  index: number,
): Result<Row, BadRow> {
  const checked = v.safeParse(schema, row, { abortEarly: true });
  if (checked.success) return accept(checked.output);
  const [issue] = checked.issues;
  return refuse({
    reason: 'badRow',
    table,
    row: index + 1,
    field: v.getDotPath(issue),
    problem: problemOf(issue),
  });
}
