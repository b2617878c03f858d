// Makes a backup that imports out of the rows of a damaged file. A garbled value costs only itself.
import * as v from 'valibot';

import { GROUP_COLORS } from '@/constants/tokens';

import type { Remnant } from '../db/damaged-tables';
import { TABLES, type Row } from '../db/tables';
import { byId } from '../lists';
import { LIMITS } from '../rules/choices';
import type { Fertilizer, Schedule } from '../rules/model';
import { blankSchedule, isInUse, pairKey } from '../rules/schedule';
import { nameKey } from '../text/names';
import { ROW_SCHEMAS, settingsSchema, type Backup, type ListName } from './format';
import { OLDER_SCHEDULE, upgradeSchedules } from './upgrade';

type Readable<Rules extends v.ObjectEntries> = {
  -readonly [Field in keyof Rules]?: v.InferOutput<Rules[Field]>;
};
type Named = { id: string; name: string };
type Mention = { id?: string | null; name?: string };

/** What stands in for a required value that is lost. */
const UNKNOWN = {
  name: '?',
  color: GROUP_COLORS.green,
  type: 'organic_other',
  dosageUnit: 'g',
  time: '00:00',
  createdAt: new Date(0).toISOString(),
  updatedAt: new Date(0).toISOString(),
};

/** The values of each row that keep their own rule. */
function readable<Rules extends v.ObjectEntries>(rules: Rules, rows: Remnant[]): Readable<Rules>[] {
  return rows.map((row) => {
    const values: Remnant = {};
    for (const [field, rule] of Object.entries(rules)) {
      const checked = v.safeParse(rule, row[field]);
      if (checked.success) values[field] = checked.output;
    }
    return values as Readable<Rules>;
  });
}

export function salvageSettings(rows: Remnant[]): Backup['settings'] {
  return v.parse(settingsSchema, readable(settingsSchema.entries, rows)[0] ?? {});
}

export function salvagePhotos(fertilizers: Remnant[]): Pick<Fertilizer, 'id' | 'photoUri'>[] {
  return readable(TABLES.fertilizers.columns, fertilizers).flatMap(({ id, photoUri }) =>
    id && photoUri ? { id, photoUri } : [],
  );
}

/** The groups or the fertilizers, by every id that leads to one. A lost one comes back by its latest mention. */
function gather<Item extends Named>(
  schema: v.GenericSchema<unknown, Item>,
  stored: Partial<Named>[],
  mentions: Mention[],
): Map<string | null | undefined, Item> {
  const names = new Map(mentions.filter(({ name }) => name).map(({ id, name }) => [id, name]));
  const found = new Map<Mention['id'], Item>();
  const byName = new Map<string, Item>();

  function add(values: Partial<Named>): Item {
    const given = values.name ?? names.get(values.id) ?? UNKNOWN.name;
    let name = given;
    for (let copy = 2; byName.has(nameKey(name)); copy++) {
      const suffix = ` (${copy})`;
      name = [...given].slice(0, LIMITS.nameLength - suffix.length).join('') + suffix;
    }
    const item = v.parse(schema, { ...UNKNOWN, ...values, name });
    byName.set(nameKey(name), item);
    return item;
  }

  for (const values of stored) if (values.id && !found.has(values.id)) found.set(values.id, add(values));
  for (const { id } of mentions) {
    if (!id || found.has(id)) continue;
    // An unknown id under a known name is that record, with its id garbled on one side.
    found.set(id, byName.get(nameKey(names.get(id) ?? '')) ?? add({ id }));
  }
  return found;
}

function firstOfEach<Item>(items: Item[], keyOf: (item: Item) => unknown): Item[] {
  const seen = new Set();
  return items.filter((item) => seen.size < seen.add(keyOf(item)).size);
}

export function salvage(remnants: Record<ListName | 'settings', Remnant[]>): Backup {
  const { columns, localColumns } = TABLES.eventGroups;
  const fed = readable({ ...columns, ...localColumns }, remnants.eventGroups);
  // Each fed group's row repeats enough of its feeding to keep the due dates.
  const repeated = new Map(fed.map((row) => [row.eventId, row]));
  const events = firstOfEach<Partial<Row<'feedingEvents'>>>(
    [
      ...readable(TABLES.feedingEvents.columns, remnants.feedingEvents),
      ...fed.map(({ eventId }) => ({ id: eventId })),
    ],
    ({ id }) => id,
  )
    .map((event) => ({ ...repeated.get(event.id), ...event }))
    .filter(({ id, date }) => id && date);
  const pairs = readable(OLDER_SCHEDULE.entries, remnants.schedules).flatMap(
    ({ groupId, fertilizerId, ...own }) =>
      groupId && fertilizerId ? { ...blankSchedule({ groupId, fertilizerId }), ...own } : [],
  );
  // The history accounts for a pair that was only ever fed.
  const setByGrower = pairs.filter((pair) => isInUse({ ...pair, lastFedDate: null }));

  const groups = gather(ROW_SCHEMAS.groups, readable(TABLES.groups.columns, remnants.groups), [
    ...fed.map(({ groupId, groupName }) => ({ id: groupId, name: groupName })),
    ...setByGrower.map(({ groupId }) => ({ id: groupId })),
  ]);
  const fertilizers = gather(
    ROW_SCHEMAS.fertilizers,
    // An amount in a made-up unit would be a wrong dose.
    readable(TABLES.fertilizers.columns, remnants.fertilizers).map((values) =>
      values.dosageUnit ? values : { ...values, dosageAmount: null },
    ),
    [
      ...events.map(({ fertilizerId, fertilizerName }) => ({ id: fertilizerId, name: fertilizerName })),
      ...setByGrower.map(({ fertilizerId }) => ({ id: fertilizerId })),
    ],
  );

  const feedingEvents = events.map((event) => {
    const fertilizer = fertilizers.get(event.fertilizerId);
    const fertilizerName = fertilizer?.name ?? UNKNOWN.name;
    return v.parse(ROW_SCHEMAS.feedingEvents, {
      ...UNKNOWN,
      fertilizerName,
      ...event,
      fertilizerId: fertilizer?.id,
    });
  });
  const feedings = byId(feedingEvents);
  const eventGroups = fed.flatMap(({ eventId, groupId, groupName }) => {
    const group = groups.get(groupId);
    if (!eventId || !feedings.has(eventId)) return [];
    return { eventId, groupId: group?.id ?? null, groupName: groupName ?? group?.name ?? UNKNOWN.name };
  });
  const schedules = pairs.flatMap((pair): Schedule | [] => {
    const [group, fertilizer] = [groups.get(pair.groupId), fertilizers.get(pair.fertilizerId)];
    return group && fertilizer ? { ...pair, groupId: group.id, fertilizerId: fertilizer.id } : [];
  });

  const lists = {
    groups: [...new Set(groups.values())],
    fertilizers: [...new Set(fertilizers.values())],
    feedingEvents,
    eventGroups: firstOfEach(eventGroups, (row) => (row.groupId ? `${row.eventId}\0${row.groupId}` : row)),
    schedules: firstOfEach(schedules, pairKey),
  };
  return { ...lists, schedules: upgradeSchedules(lists), settings: salvageSettings(remnants.settings) };
}
