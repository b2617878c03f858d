// The ways out of a damaged database. Until the grower chooses one, files and pending reminders stay as they are.
import type { Backup } from '../backup/format';
import { countListRows, type OnProgress } from '../backup/progress';
import { fitToPhone, restoreBackup } from '../backup/restore';
import { salvage, type Salvage } from '../backup/salvage';
import { serializeBackup, type BackupSource } from '../backup/serialize';
import { timestamp } from '../clock';
import { passesIntegrityCheck, readRemnants } from '../db/damaged-tables';
import { faultOf, type StorageFault } from '../db/faults';
import { DEFAULT_SETTINGS } from '../model';
import type { Services } from '../services';
import { shareBackup, type Exported } from './backup';

async function readWhatIsLeft({ storage }: Services): Promise<Salvage> {
  return salvage(await readRemnants(await storage.openUnchecked()));
}

/** The fault in storage behind an error, if there is one. Damage can also show as a value that makes no sense. */
export async function diagnose(services: Services, error: unknown): Promise<StorageFault | null> {
  const named = faultOf(error);
  if (named) return named;
  try {
    const intact = await passesIntegrityCheck(await services.storage.openUnchecked());
    return intact && (await readWhatIsLeft(services)).incomplete.length === 0 ? null : 'damaged';
  } catch (second) {
    services.logError(second);
    return faultOf(second);
  }
}

/** Null if no record can be read. */
export async function exportWhatIsLeft(
  services: Services,
  onProgress: OnProgress,
): Promise<(Exported & Salvage) | null> {
  onProgress(0);
  const { backup, incomplete } = await readWhatIsLeft(services);
  const source: BackupSource = {
    settings: backup.settings,
    rowCount: countListRows(backup),
    readList: async (table, take) => take(backup[table]),
  };
  if (source.rowCount === 0) return null;
  const content = await serializeBackup(source, timestamp(services.clock()), onProgress);
  // Its own name, so that it cannot overwrite a whole backup of the same day.
  return { ...(await shareBackup(services, content, '-rescued')), backup, incomplete };
}

/** Moves to a new file that holds `backup`, or with null, nothing. The damaged one is kept. */
export async function replaceDamaged(
  services: Services,
  backup: Backup | null,
  onProgress: OnProgress,
): Promise<void> {
  const { storage, photos } = services;
  onProgress(0);
  const left = (await readWhatIsLeft(services)).backup;
  const settings = { ...DEFAULT_SETTINGS, language: left.settings.language };
  const empty = { groups: [], fertilizers: [], feedingEvents: [], eventGroups: [], schedules: [], settings };
  const fitted = await fitToPhone(services, backup ?? empty, left.fertilizers);
  const inUse = new Set(fitted.fertilizers.map(({ photoUri }) => photoUri));

  await storage.replace(async (writer) => {
    await restoreBackup(writer, fitted, services.clock().today, onProgress);
    // Before the new file takes over, whose first start deletes the originals as strays.
    for (const name of await photos.list()) if (!inUse.has(name)) await photos.setAside(name);
  });
}
