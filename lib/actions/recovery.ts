// The ways out of a damaged database. Until the grower chooses one, files and pending reminders stay as they are.
import { LIST_NAMES, type Backup } from '../backup/format';
import { countListRows, type OnProgress } from '../backup/progress';
import { fitToPhone, restoreBackup } from '../backup/restore';
import { salvage, salvagePhotos, salvageSettings } from '../backup/salvage';
import { serializeBackup, type BackupSource } from '../backup/serialize';
import { checkRows, checkWholeFile } from '../db/checks';
import { readRemnants } from '../db/damaged-tables';
import { faultOf, type StorageFault } from '../db/faults';
import { DEFAULT_SETTINGS } from '../rules/choices';
import type { Services } from '../services';
import { timestamp } from '../time/clock';
import { shareBackup, type Exported } from './backup';
import { bringBackPhotos } from './photos';

const BACKED_UP = [...LIST_NAMES, 'settings'] as const;

/** The fault in storage behind an error, if there is one. Damage can also show as a value that makes no sense. */
export async function diagnose(services: Services, error: unknown): Promise<StorageFault | null> {
  const named = faultOf(error);
  if (named) return named;
  try {
    const database = await services.storage.openUnchecked();
    await database.read(checkWholeFile);
    const remnants = await readRemnants(database, BACKED_UP);
    for (const table of BACKED_UP) checkRows(table, remnants[table]);
    return null;
  } catch (second) {
    services.logError(second);
    return faultOf(second);
  }
}

/** Each setting that still reads, and the default of any other. */
export async function readSettingsLeft({ storage }: Services): Promise<Backup['settings']> {
  return salvageSettings((await readRemnants(await storage.openUnchecked(), ['settings'])).settings);
}

/** Null if no record can be read. Nothing can tell what is missing or altered, so the grower has to check it. */
export async function exportWhatIsLeft(
  services: Services,
  onProgress: OnProgress,
): Promise<(Exported & { backup: Backup }) | null> {
  onProgress(0);
  const backup = salvage(await readRemnants(await services.storage.openUnchecked(), BACKED_UP));
  const source: BackupSource = {
    settings: backup.settings,
    rowCount: countListRows(backup),
    readList: async (table, take) => take(backup[table]),
  };
  if (source.rowCount === 0) return null;
  const content = await serializeBackup(source, timestamp(services.clock()), onProgress);
  // Its own name, so that it cannot overwrite a whole backup of the same day.
  return { ...(await shareBackup(services, content, '-rescued')), backup };
}

/** Moves to a new file that holds `backup`, or with null, nothing. The damaged one is kept. */
export async function replaceDamaged(
  services: Services,
  backup: Backup | null,
  onProgress: OnProgress,
): Promise<void> {
  const { storage, photos } = services;
  onProgress(0);
  const left = await readRemnants(await storage.openUnchecked(), ['fertilizers', 'settings']);
  const settings = { ...DEFAULT_SETTINGS, language: salvageSettings(left.settings).language };
  const empty = { groups: [], fertilizers: [], feedingEvents: [], eventGroups: [], schedules: [], settings };
  const device = { ...services, readSetAside: storage.readSetAside };
  const fitted = await fitToPhone(device, backup ?? empty, salvagePhotos(left.fertilizers));
  const inUse = new Set(fitted.fertilizers.map(({ photoUri }) => photoUri));

  await storage.replace(async (writer) => {
    await restoreBackup(writer, fitted, services.clock().today, onProgress);
    await bringBackPhotos(services, fitted.fertilizers);
    // Before the new file takes over, whose first start deletes the originals as strays.
    for (const name of await photos.list()) if (!inUse.has(name)) await photos.setAside(name);
  });
}
