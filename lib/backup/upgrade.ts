// What lifts an older backup to the current format. No other code knows of older ones.
import type * as v from 'valibot';

import { orNull, TABLES } from '../db/tables';
import * as fields from '../forms/field-rules';
import { byId } from '../lists';
import type { Feeding, Fertilizer, Schedule } from '../rules/model';
import { pairKey, withOwnDate } from '../rules/schedule';
import { latest, type LocalDate } from '../time/dates';
import { row, ROW_SCHEMAS, type BackupLists, type ListName, type UncheckedBackup } from './format';

const LATER_FIELDS: [version: number, table: ListName | 'settings', columns: string[]][] = [
  [2, 'fertilizers', ['dosagePer']],
  [2, 'feedingEvents', ['per']],
  [2, 'schedules', ['cycleDays', 'dosageAmount', 'dosageUnit', 'dosagePer', 'plannedOn']],
  [3, 'groups', ['feedingMonths', 'pausedUntil']],
  [3, 'fertilizers', ['feedingMonths']],
  [3, 'schedules', ['plannedAfter']],
  [3, 'settings', ['remindingSince', 'suggestExportOn']],
];

/** Before version 3, a pair's reminder could be put off to a day of its own. */
type OlderSchedule = Schedule & { remindOn?: LocalDate | null };

export const OLDER_SCHEDULE = row({ ...TABLES.schedules.columns, remindOn: orNull(fields.date) });

export function rowSchemaOf(table: ListName, version: number): v.GenericSchema {
  return table === 'schedules' && version < 3 ? OLDER_SCHEDULE : ROW_SCHEMAS[table];
}

/** Its version took fields of these names for unknown extras, so they must not gain a meaning now. */
export function clearLaterFields(file: UncheckedBackup): void {
  for (const [version, table, columns] of LATER_FIELDS) {
    if (file.schemaVersion >= version) continue;
    const nulls = Object.fromEntries(columns.map((column) => [column, null]));
    // In place, so that a large file is not held twice.
    for (const item of table === 'settings' ? [file.settings] : file[table]) {
      if (typeof item === 'object' && item !== null) Object.assign(item, nulls);
    }
  }
}

/** By `pairKey`. The file's own dates may be missing or stale. */
function lastFedDates({ feedingEvents, eventGroups }: BackupLists): Map<string, LocalDate> {
  const feedings = byId(feedingEvents);
  const dates = new Map<string, LocalDate>();
  for (const { eventId, groupId } of eventGroups) {
    const { fertilizerId, date } = feedings.get(eventId) as Feeding;
    if (groupId === null || fertilizerId === null) continue;
    const key = pairKey({ groupId, fertilizerId });
    dates.set(key, latest(date, dates.get(key)));
  }
  return dates;
}

/** A reminder day after the pair's due date becomes its chosen date, so that no reminder moves. */
export function upgradeSchedules(lists: BackupLists): Schedule[] {
  const schedules: OlderSchedule[] = lists.schedules;
  const lastFed = schedules.some(({ remindOn }) => remindOn) ? lastFedDates(lists) : null;
  const fertilizers = byId(lists.fertilizers);
  return schedules.map(({ remindOn, ...schedule }) => {
    if (!remindOn) return schedule;
    const lastFedDate = lastFed?.get(pairKey(schedule)) ?? null;
    // A plan then lasted until a feeding on or after its date.
    const { nextDueDate } = withOwnDate(
      { ...schedule, lastFedDate, plannedAfter: schedule.plannedOn },
      fertilizers.get(schedule.fertilizerId) as Fertilizer,
    );
    return nextDueDate !== null && remindOn > nextDueDate ? { ...schedule, plannedOn: remindOn } : schedule;
  });
}
