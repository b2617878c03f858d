// Each table, described once. Row types, statements, flags and the backup's fields all follow from this.
import * as v from 'valibot';

import * as fields from '../forms/field-rules';
import { DEFAULT_SETTINGS, LANGUAGES, OFFERS, THEMES } from '../rules/choices';

interface Table {
  /** The columns by which a write finds its rows. */
  key: readonly string[];
  /** Set where several rows have one key, and are replaced together. */
  sharedKey?: true;
  /** The columns that a backup holds, each with its rule and its default. */
  columns: v.ObjectEntries;
  /** The columns that stay on this phone. */
  localColumns: v.ObjectEntries;
}

export function orNull<Schema extends v.GenericSchema>(schema: Schema): v.NullishSchema<Schema, null> {
  return v.nullish(schema, null);
}

const timestamps = { createdAt: fields.timestamp, updatedAt: fields.timestamp };

/** Parents first. */
export const TABLES = {
  groups: {
    key: ['id'],
    columns: {
      id: fields.id,
      name: fields.name,
      color: fields.color,
      plantCount: orNull(fields.plantCount),
      notes: v.nullish(fields.note, ''),
      feedingMonths: orNull(fields.months),
      pausedUntil: orNull(fields.date),
      ...timestamps,
    },
    localColumns: { nameKey: fields.text },
  },
  fertilizers: {
    key: ['id'],
    columns: {
      id: fields.id,
      name: fields.name,
      type: fields.fertilizerType,
      dosageAmount: orNull(fields.amount),
      dosageUnit: fields.unit,
      dosagePer: orNull(fields.per),
      cycleDays: orNull(fields.cycleDays),
      feedingMonths: orNull(fields.months),
      /** A file name in the photo folder. iOS moves that folder on update, so no path is stored. */
      photoUri: orNull(fields.text),
      notes: v.nullish(fields.text, ''),
      ...timestamps,
    },
    localColumns: { nameKey: fields.text },
  },
  feedingEvents: {
    key: ['id'],
    columns: {
      id: fields.id,
      /** Null once the fertilizer is deleted. */
      fertilizerId: orNull(fields.id),
      fertilizerName: fields.name,
      amount: orNull(fields.amount),
      unit: orNull(fields.unit),
      per: orNull(fields.per),
      date: fields.date,
      time: fields.time,
      note: v.nullish(fields.note, ''),
      ...timestamps,
    },
    localColumns: {},
  },
  eventGroups: {
    key: ['eventId'],
    sharedKey: true,
    columns: {
      eventId: fields.id,
      /** Null once the group is deleted. */
      groupId: orNull(fields.id),
      groupName: fields.name,
    },
    localColumns: { fertilizerId: orNull(fields.id), date: fields.date, time: fields.time },
  },
  schedules: {
    key: ['groupId', 'fertilizerId'],
    columns: {
      groupId: fields.id,
      fertilizerId: fields.id,
      enabled: v.nullish(fields.flag, true),
      /** The pair's own. Null follows the fertilizer, as a null amount does. */
      cycleDays: orNull(fields.cycleDays),
      dosageAmount: orNull(fields.amount),
      dosageUnit: orNull(fields.unit),
      dosagePer: orNull(fields.per),
      /** The chosen date, which a feeding dated after `plannedAfter` answers. */
      plannedOn: orNull(fields.date),
      plannedAfter: orNull(fields.date),
      lastFedDate: orNull(fields.date),
      /** The pair's own date, before feeding months and pauses. */
      nextDueDate: orNull(fields.date),
      notificationId: orNull(fields.text),
    },
    localColumns: {},
  },
  settings: {
    key: ['id'],
    columns: {
      remindersEnabled: v.nullish(fields.flag, DEFAULT_SETTINGS.remindersEnabled),
      reminderTime: v.nullish(fields.time, DEFAULT_SETTINGS.reminderTime),
      followUps: v.nullish(fields.flag, DEFAULT_SETTINGS.followUps),
      pausedUntil: orNull(fields.date),
      /** The day on which reminders or follow-ups last came on. */
      remindingSince: orNull(fields.date),
      suggestExportOn: orNull(fields.date),
      theme: v.nullish(fields.oneOf(THEMES), DEFAULT_SETTINGS.theme),
      language: fields.oneOf(LANGUAGES),
    },
    localColumns: {
      id: v.number(),
      schemaVersion: v.number(),
      /** The grower wants reminders, and only the system's permission is lacking. */
      awaitsPermission: v.nullish(fields.flag, false),
    },
  },
  answeredOffers: { key: ['offer'], columns: {}, localColumns: { offer: fields.oneOf(OFFERS) } },
} as const satisfies Record<string, Table>;

type Tables = typeof TABLES;
type ValuesOf<Columns extends v.ObjectEntries> = {
  -readonly [Column in keyof Columns]: v.InferOutput<Columns[Column]>;
};

export type TableName = keyof Tables;
/** A row as the rules and a backup see it. */
export type Row<Name extends TableName> = ValuesOf<Tables[Name]['columns']>;
export type StoredRow<Name extends TableName> = Row<Name> & ValuesOf<Tables[Name]['localColumns']>;
export type Key<Name extends TableName> = Record<Tables[Name]['key'][number], string | number>;

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export function storedColumns(table: TableName): string[] {
  return Object.keys({ ...TABLES[table].columns, ...TABLES[table].localColumns });
}

/** The table's optional columns that follow `rule`, such as its flags. */
export function columnsFollowing(table: TableName, rule: v.GenericSchema): string[] {
  return Object.entries<v.GenericSchema>({ ...TABLES[table].columns, ...TABLES[table].localColumns })
    .filter(([, schema]) => 'wrapped' in schema && schema.wrapped === rule)
    .map(([column]) => column);
}
