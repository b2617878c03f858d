// The current backup format, as docs/backup-format.md describes it.
import * as v from 'valibot';

import { TABLES, type Row } from '../db/tables';
import * as fields from '../forms/field-rules';
import { LIMITS } from '../rules/choices';

export const BACKUP_VERSION = 3;
export const MAX_BACKUP_BYTES = LIMITS.backupMegabytes * 1024 * 1024;

export function row<Entries extends v.ObjectEntries>(
  entries: Entries,
): v.ObjectSchema<Entries, v.ErrorMessage<v.ObjectIssue>> {
  return v.object(entries, (issue) => fields.problem(issue.expected === 'Object' ? 'notARow' : 'missing'));
}

/** Parents first. */
export const LIST_NAMES = ['groups', 'fertilizers', 'feedingEvents', 'eventGroups', 'schedules'] as const;

export type ListName = (typeof LIST_NAMES)[number];

export const ROW_SCHEMAS = Object.fromEntries<v.GenericSchema>(
  LIST_NAMES.map((name) => [name, row(TABLES[name].columns)]),
) as {
  [Name in ListName]: v.GenericSchema<unknown, Row<Name>>;
};

export const settingsSchema = row({
  ...TABLES.settings.columns,
  /** Null leaves the phone's language as it is. */
  language: v.nullish(TABLES.settings.columns.language, null),
});

export type BackupLists = { [Name in ListName]: Row<Name>[] };

/** A file that has the six tables, with rows that are still to be checked. */
export type UncheckedBackup = Record<ListName, unknown[]> & { schemaVersion: number; settings: unknown };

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
