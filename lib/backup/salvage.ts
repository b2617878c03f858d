import * as v from 'valibot';

import { GROUP_COLORS } from '@/constants/tokens';

import type { Remnants } from '../db/damaged-tables';
import type { Row, TableName } from '../db/tables';
import { byId } from '../lists';
import { nameKey } from '../names';
import { pairKey } from '../schedule';
import { LIST_NAMES, ROW_SCHEMAS, settingsSchema, type Backup, type ListName } from './format';

export interface Salvage {
  backup: Backup;
  /** The tables of which some row was lost. */
  incomplete: (ListName | 'settings')[];
}

const UNKNOWN_TIMES = { createdAt: new Date(0).toISOString(), updatedAt: new Date(0).toISOString() };

function unique<Item>(items: Item[], keyOf: (item: Item) => unknown): Item[] {
  const latest = new Map(items.map((item) => [keyOf(item), item]));
  return items.filter((item) => latest.get(keyOf(item)) === item);
}

function uniquelyNamed<Item extends { id: string; name: string }>(items: Item[]): Map<string, Item> {
  return byId(
    unique(
      unique(items, ({ id }) => id),
      ({ name }) => nameKey(name),
    ),
  );
}

/** History knows a lost group's id and name, which is enough to keep its feedings and due dates. */
function groupsNamedIn(history: Row<'eventGroups'>[]): Row<'groups'>[] {
  const unknown = {
    color: GROUP_COLORS.green,
    plantCount: null,
    notes: '',
    feedingMonths: null,
    pausedUntil: null,
    ...UNKNOWN_TIMES,
  };
  return unique(history, ({ groupId }) => groupId).flatMap(({ groupId, groupName }) =>
    groupId === null ? [] : { id: groupId, name: groupName, ...unknown },
  );
}

/** Makes a backup that imports out of the rows of a damaged file. A lost fertilizer counts as deleted. */
export function salvage(remnants: Record<TableName, Remnants>): Salvage {
  function validRows<Name extends ListName>(table: Name): Row<Name>[] {
    const schema: v.GenericSchema<unknown, Row<Name>> = ROW_SCHEMAS[table];
    return remnants[table].rows.flatMap((row) => {
      const checked = v.safeParse(schema, row);
      // A garbled timestamp is no reason to lose a record.
      const mended = checked.success ? checked : v.safeParse(schema, { ...row, ...UNKNOWN_TIMES });
      return mended.success ? [mended.output] : [];
    });
  }

  const history = validRows('eventGroups');
  const groups = uniquelyNamed([...groupsNamedIn(history), ...validRows('groups')]);
  const fertilizers = uniquelyNamed(validRows('fertilizers'));
  const feedings = byId(validRows('feedingEvents'));
  const ifKept = (id: string | null, kept: Map<string, unknown>): string | null =>
    id !== null && kept.has(id) ? id : null;

  const eventGroups = history
    .filter(({ eventId }) => feedings.has(eventId))
    .map((row) => ({ ...row, groupId: ifKept(row.groupId, groups) }));
  const schedules = validRows('schedules').filter(
    (row) => groups.has(row.groupId) && fertilizers.has(row.fertilizerId),
  );
  const settings = v.safeParse(settingsSchema, remnants.settings.rows[0]);

  const backup: Backup = {
    groups: [...groups.values()],
    fertilizers: [...fertilizers.values()],
    feedingEvents: [...feedings.values()].map((row) => ({
      ...row,
      fertilizerId: ifKept(row.fertilizerId, fertilizers),
    })),
    eventGroups: unique(eventGroups, (row) =>
      row.groupId === null ? row : `${row.eventId}\0${row.groupId}`,
    ),
    schedules: unique(schedules, pairKey),
    settings: settings.success ? settings.output : v.parse(settingsSchema, {}),
  };
  const lists = LIST_NAMES.filter(
    (table) => !remnants[table].whole || backup[table].length < remnants[table].rows.length,
  );
  return { backup, incomplete: settings.success ? lists : [...lists, 'settings'] };
}
