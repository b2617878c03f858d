import { MAX_BACKUP_BYTES, type Backup, type BackupRefusal } from '../backup/format';
import { parseBackup } from '../backup/parse';
import type { OnProgress } from '../backup/progress';
import { restoreBackup } from '../backup/restore';
import { serializeBackup } from '../backup/serialize';
import { timestamp } from '../clock';
import type { Garden } from '../garden';
import { accept, refuse, type Result } from '../result';
import { deleteUnusedPhotos } from './photos';

export async function exportBackup(
  garden: Garden,
  onProgress: OnProgress,
): Promise<Result<null, 'tooLarge'>> {
  const moment = garden.clock();
  const content = await garden.read((sql) => serializeBackup(sql, timestamp(moment), onProgress));
  // A file that import would refuse is no backup.
  if (content.length > MAX_BACKUP_BYTES) return refuse('tooLarge');
  await garden.backupFiles.share(`fertilizer-tracker-${moment.today}.json`, content);
  return accept(null);
}

/** Null if the grower picked no file. */
export async function pickBackup(
  garden: Garden,
  onProgress: OnProgress,
): Promise<Result<Backup, BackupRefusal> | null> {
  const file = await garden.backupFiles.pick();
  if (file === null) return null;
  try {
    onProgress(0);
    return await parseBackup(file, onProgress);
  } finally {
    file.release();
  }
}

export async function importBackup(garden: Garden, backup: Backup, onProgress: OnProgress): Promise<void> {
  const phone = {
    photos: await garden.photos.list(),
    permitsReminders: (await garden.reminders.getPermission()) === 'granted',
  };
  await garden.write((sql) => restoreBackup(sql, backup, phone, onProgress));
  await deleteUnusedPhotos(garden);
}
