import { insertRows } from '../db/bulk-statements';
import { readRemnants } from '../db/damaged-tables';
import type { Sql } from '../db/database';
import { eventGroupRow } from '../db/feedings';
import { listPairsEverFed, readLastFedDates } from '../db/schedules';
import { writeSettings } from '../db/settings';
import type { Storage } from '../db/storage';
import type { StoredRow } from '../db/tables';
import { replaceRecords } from '../db/whole-tables';
import type { Writer } from '../db/writer';
import { byId, groupBy } from '../lists';
import type { Feeding, Fertilizer, Schedule } from '../rules/model';
import { blankSchedule, completedChoice, pairKey, withOwnDate } from '../rules/schedule';
import type { Device } from '../services';
import { withNameKey } from '../text/names';
import type { LocalDate } from '../time/dates';
import type { Backup, ListName } from './format';
import { BATCH_SIZE, countListRows, trackProgress, type OnProgress } from './progress';
import { salvagePhotos } from './salvage';
import { nextSuggestion } from './suggestion';

/** The backup as it holds on this phone: with the photos that are here, and reminders only if permitted. */
export async function fitToPhone(
  { photos, reminders, readSetAside }: Device & Pick<Storage, 'readSetAside'>,
  backup: Backup,
  fertilizersHere: Pick<Fertilizer, 'id' | 'photoUri'>[],
): Promise<Backup> {
  const setAside = await photos.listSetAside();
  const files = new Set<string | null>([...(await photos.list()), ...setAside]);
  // A damaged file also knows the photos that were taken after the backup was made.
  const damaged =
    setAside.length === 0 ? [] : await readSetAside((file) => readRemnants(file, ['fertilizers']));
  const earlier = salvagePhotos(damaged.reverse().flatMap(({ fertilizers }) => fertilizers));
  const withPhoto = groupBy(
    [...fertilizersHere, ...earlier, ...backup.fertilizers].filter(({ photoUri }) => files.has(photoUri)),
    ({ id }) => id,
  );
  const permitted = (await reminders.getPermission()) === 'granted';
  return {
    ...backup,
    fertilizers: backup.fertilizers.map((fertilizer) => ({
      ...fertilizer,
      photoUri: withPhoto.get(fertilizer.id)?.[0].photoUri ?? null,
    })),
    settings: { ...backup.settings, remindersEnabled: backup.settings.remindersEnabled && permitted },
  };
}

/** The grower's choices come from the file, and the dates from the feedings. */
async function recomputeSchedules(sql: Sql, backup: Backup, today: LocalDate): Promise<Schedule[]> {
  const inFile = new Set(backup.schedules.map(pairKey));
  const missing = (await listPairsEverFed(sql)).filter((pair) => !inFile.has(pairKey(pair)));
  const schedules = [...backup.schedules, ...missing.map(blankSchedule)];
  const lastFedDates = await readLastFedDates(sql, schedules);
  const fertilizers = byId(backup.fertilizers);
  return schedules.map((given) => {
    const fertilizer = fertilizers.get(given.fertilizerId) as Fertilizer;
    const schedule = {
      ...given,
      lastFedDate: lastFedDates.get(pairKey(given)) ?? null,
      notificationId: null,
    };
    return withOwnDate({ ...schedule, ...completedChoice(schedule, fertilizer, today) }, fertilizer);
  });
}

/** Replaces everything with a checked backup. */
export async function restoreBackup(
  writer: Writer,
  backup: Backup,
  today: LocalDate,
  onProgress: OnProgress,
): Promise<void> {
  const advance = trackProgress(countListRows(backup), onProgress);

  await replaceRecords(writer, async (sql) => {
    async function insert<Name extends ListName>(
      table: Name,
      toRow: (item: Backup[Name][number]) => StoredRow<Name>,
    ): Promise<void> {
      for (let start = 0; start < backup[table].length; start += BATCH_SIZE) {
        const rows = backup[table].slice(start, start + BATCH_SIZE).map(toRow);
        await insertRows(sql, table, rows);
        advance(rows.length);
      }
    }

    const feedings = byId(backup.feedingEvents);
    await insert('groups', withNameKey);
    await insert('fertilizers', withNameKey);
    await insert('feedingEvents', (feeding) => feeding);
    await insert('eventGroups', (fed) => eventGroupRow(feedings.get(fed.eventId) as Feeding, fed));
  });
  // Only now, because it needs the indexes that `replaceRecords` builds at its end.
  await writer.unrecorded(async (sql) =>
    insertRows(sql, 'schedules', await recomputeSchedules(sql, backup, today)),
  );
  advance(backup.schedules.length);

  const { language, ...settings } = backup.settings;
  await writeSettings(writer, { ...settings, ...nextSuggestion(today), ...(language && { language }) });
}
