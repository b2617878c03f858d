import { LIST_NAMES, MAX_BACKUP_BYTES, type Backup, type BackupRefusal } from '../backup/format';
import { parseBackup } from '../backup/parse';
import { BATCH_SIZE, type OnProgress } from '../backup/progress';
import { fitToPhone, restoreBackup } from '../backup/restore';
import { serializeBackup, type BackupSource } from '../backup/serialize';
import { nextSuggestion } from '../backup/suggestion';
import { checkNamesDiffer, checkRows, checkWholeFile, readCheckedState } from '../db/checks';
import { writeSettings } from '../db/settings';
import { countRows, readInBatches } from '../db/whole-tables';
import type { Garden } from '../garden';
import type { Result } from '../result';
import type { Device } from '../services';
import { timestamp } from '../time/clock';
import { bringBackPhotos, deleteUnusedPhotos } from './photos';

export interface Exported {
  /** The file is written all the same, so that the records can always leave the phone. */
  overImportLimit: boolean;
}

export async function shareBackup(
  device: Device,
  content: Uint8Array<ArrayBuffer>,
  suffix = '',
): Promise<Exported> {
  await device.backupFiles.share(`fertilizer-tracker-${device.clock().today}${suffix}.json`, content);
  return { overImportLimit: content.length > MAX_BACKUP_BYTES };
}

/** A damaged database gives no file. The grower must learn of it now, and not when the file is needed. */
export async function exportBackup(garden: Garden, onProgress: OnProgress): Promise<Exported> {
  onProgress(0);
  const content = await garden.read(async (reader) => {
    await checkWholeFile(reader);
    const state = await readCheckedState(reader);
    checkNamesDiffer(state);
    const source: BackupSource = {
      settings: { ...state.settings, ...nextSuggestion(garden.clock().today) },
      rowCount: await countRows(reader, LIST_NAMES),
      readList: (table, take) =>
        readInBatches(reader, table, BATCH_SIZE, (rows) => {
          checkRows(table, rows);
          take(rows);
        }),
    };
    return serializeBackup(source, timestamp(garden.clock()), onProgress);
  });
  const exported = await shareBackup(garden, content);
  // The file is out by now, so a failure here must not say otherwise.
  await postponeExportNotice(garden).catch(garden.logError);
  return exported;
}

export function postponeExportNotice(garden: Garden): Promise<void> {
  return garden.write(({ writer, moment }) => writeSettings(writer, nextSuggestion(moment.today)));
}

/** Null if the grower picked no file. */
export async function pickBackup(
  device: Device,
  onProgress: OnProgress,
): Promise<Result<Backup, BackupRefusal> | null> {
  const file = await device.backupFiles.pick();
  if (file === null) return null;
  try {
    onProgress(0);
    return await parseBackup(file, onProgress);
  } finally {
    file.release();
  }
}

/** How many of the photos here an import would delete. */
export async function countPhotosLost(garden: Garden, backup: Backup): Promise<number> {
  const { fertilizers } = await garden.state();
  const kept = new Set(
    (await fitToPhone(garden, backup, fertilizers)).fertilizers.map(({ photoUri }) => photoUri),
  );
  return fertilizers.filter(({ photoUri }) => photoUri !== null && !kept.has(photoUri)).length;
}

export async function importBackup(garden: Garden, backup: Backup, onProgress: OnProgress): Promise<void> {
  const fitted = await fitToPhone(garden, backup, (await garden.state()).fertilizers);
  await bringBackPhotos(garden, fitted.fertilizers);
  await garden.write(({ writer, moment }) => restoreBackup(writer, fitted, moment.today, onProgress));
  await deleteUnusedPhotos(garden);
}
