// Backup format version 1, as docs/backup-format.md describes it.
import * as v from 'valibot';

import * as fields from '../field-rules';
import { DEFAULT_SETTINGS, LANGUAGES, LIMITS, THEMES } from '../model';

export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = LIMITS.backupMegabytes * 1024 * 1024;

function row<Entries extends v.ObjectEntries>(
  entries: Entries,
): v.ObjectSchema<Entries, v.ErrorMessage<v.ObjectIssue>> {
  return v.object(entries, (issue) => fields.problem(issue.expected === 'Object' ? 'notARow' : 'missing'));
}

function orNull<Schema extends v.GenericSchema>(schema: Schema): v.NullishSchema<Schema, null> {
  return v.nullish(schema, null);
}

const timestamps = { createdAt: fields.timestamp, updatedAt: fields.timestamp };

/** The lists, parents first. A row's fields are its table's columns. */
export const ROW_SCHEMAS = {
  groups: row({
    id: fields.id,
    name: fields.name,
    color: fields.color,
    plantCount: orNull(fields.plantCount),
    notes: v.nullish(fields.note, ''),
    ...timestamps,
  }),
  fertilizers: row({
    id: fields.id,
    name: fields.name,
    type: fields.fertilizerType,
    dosageAmount: orNull(fields.amount),
    dosageUnit: fields.unit,
    cycleDays: orNull(fields.cycleDays),
    photoUri: orNull(fields.text),
    notes: v.nullish(fields.text, ''),
    ...timestamps,
  }),
  feedingEvents: row({
    id: fields.id,
    fertilizerId: orNull(fields.id),
    fertilizerName: fields.name,
    amount: orNull(fields.amount),
    unit: orNull(fields.unit),
    date: fields.date,
    time: fields.time,
    note: v.nullish(fields.note, ''),
    ...timestamps,
  }),
  eventGroups: row({ eventId: fields.id, groupId: orNull(fields.id), groupName: fields.name }),
  schedules: row({
    groupId: fields.id,
    fertilizerId: fields.id,
    enabled: v.nullish(fields.flag, true),
    lastFedDate: orNull(fields.date),
    nextDueDate: orNull(fields.date),
    remindOn: orNull(fields.date),
    notificationId: orNull(fields.text),
  }),
};

export const settingsSchema = row({
  remindersEnabled: v.nullish(fields.flag, DEFAULT_SETTINGS.remindersEnabled),
  reminderTime: v.nullish(fields.time, DEFAULT_SETTINGS.reminderTime),
  followUps: v.nullish(fields.flag, DEFAULT_SETTINGS.followUps),
  pausedUntil: orNull(fields.date),
  theme: v.nullish(fields.oneOf(THEMES), DEFAULT_SETTINGS.theme),
  /** Null leaves the phone's language as it is. */
  language: orNull(fields.oneOf(LANGUAGES)),
});

export type ListName = keyof typeof ROW_SCHEMAS;

export const LIST_NAMES = Object.keys(ROW_SCHEMAS) as ListName[];

export type BackupLists = { [Name in ListName]: v.InferOutput<(typeof ROW_SCHEMAS)[Name]>[] };

export interface Backup extends BackupLists {
  settings: v.InferOutput<typeof settingsSchema>;
}

export interface BadRow {
  reason: 'badRow';
  table: ListName | 'settings';
  /** Counted from 1. */
  row: number;
  /** Null where the whole row is wrong. */
  field: string | null;
  problem: fields.Problem;
}

export type BackupRefusal =
  | { reason: 'tooLarge' | 'notUtf8' | 'notJson' | 'notABackup' | 'newerVersion' | 'unknownVersion' }
  | { reason: 'missingTable'; table: ListName | 'settings' }
  | BadRow;
