import type { Offer } from '../rules/choices';
import type { GardenState } from '../rules/garden-state';
import type { Settings } from '../rules/model';
import { pairKey } from '../rules/schedule';
import { compareNames } from '../text/names';
import type { LocalDate } from '../time/dates';
import { rowsAsJson } from './bulk-statements';
import { onlyRow, type Reader } from './database';
import { StorageError } from './faults';
import { TABLE_NAMES, TABLES, type TableName } from './tables';
import type { Revision, Writer } from './writer';

type Read = [subquery: string, toState: (value: never) => Partial<GardenState>];

function wholeTable(table: TableName): string {
  return rowsAsJson(table, Object.keys(TABLES[table].columns));
}

function byName(first: { name: string }, second: { name: string }): number {
  return compareNames(first.name, second.name);
}

/** What the state takes from each table. */
const READS: Record<TableName, Read> = {
  groups: [wholeTable('groups'), (groups: GardenState['groups']) => ({ groups: groups.sort(byName) })],
  fertilizers: [
    wholeTable('fertilizers'),
    (fertilizers: GardenState['fertilizers']) => ({ fertilizers: fertilizers.sort(byName) }),
  ],
  feedingEvents: [
    `json_array((SELECT max(date) FROM feedingEvents),
       (SELECT createdAt FROM feedingEvents WHERE rowid = (SELECT min(rowid) FROM feedingEvents)))`,
    ([latestFeedingDate, firstEnteredAt]: [LocalDate | null, string | null]) => ({
      latestFeedingDate,
      firstEnteredAt,
    }),
  ],
  eventGroups: [
    `(SELECT json_group_array(json_array(id,
        (SELECT max(date) FROM eventGroups WHERE fertilizerId IS NULL AND groupId = groups.id))) FROM groups)`,
    (dates: [string, LocalDate | null][]) => ({
      lastFedDeletedFertilizer: new Map(dates.filter(([, date]) => date !== null)),
    }),
  ],
  schedules: [wholeTable('schedules'), (schedules: GardenState['schedules']) => ({ schedules })],
  settings: [
    rowsAsJson('settings', [...Object.keys(TABLES.settings.columns), 'awaitsPermission']),
    ([row]: (Settings & Pick<GardenState, 'awaitsPermission'>)[]) => {
      if (!row) throw new StorageError('damaged');
      const { awaitsPermission, ...settings } = row;
      return { settings, awaitsPermission };
    },
  ],
  answeredOffers: [
    '(SELECT json_group_array(offer) FROM answeredOffers)',
    (answeredOffers: Offer[]) => ({ answeredOffers }),
  ],
};

/** Reads `tables` in one statement. The rest is kept from `known`, so screens can tell that it is the same. */
export async function readState(
  reader: Reader,
  tables: TableName[],
  known: GardenState | null,
): Promise<GardenState> {
  const columns = tables.map((table) => `${READS[table][0]} AS ${table}`);
  const row = await onlyRow<Record<TableName, string>>(reader, `SELECT ${columns.join()}`);
  const parts = tables.map((table) => READS[table][1](JSON.parse(row[table]) as never));
  return Object.assign({}, known, ...parts);
}

function revised<Row>(
  rows: Row[],
  { before, after }: Record<'before' | 'after', Row[]>,
  keyOf: (row: Row) => string,
): Row[] {
  const replaced = new Set(before.map(keyOf));
  return [...rows.filter((row) => !replaced.has(keyOf(row))), ...after];
}

const idOf = ({ id }: { id: string }): string => id;

/** What a revision changes in the state, or null where only the database can say. */
const PATCHES: {
  [Name in TableName]?: (state: GardenState, revision: Revision<Name>) => Partial<GardenState> | null;
} = {
  groups: ({ groups }, revision) => ({ groups: revised(groups, revision, idOf).sort(byName) }),
  fertilizers: ({ fertilizers }, revision) => ({
    fertilizers: revised(fertilizers, revision, idOf).sort(byName),
  }),
  schedules: ({ schedules }, revision) => ({ schedules: revised(schedules, revision, pairKey) }),
  eventGroups: (_, { before, after }) =>
    [...before, ...after].every(({ fertilizerId }) => fertilizerId) ? {} : null,
};

function patchOf<Name extends TableName>(
  state: GardenState,
  revision: Revision<Name>,
): Partial<GardenState> | null {
  return PATCHES[revision.table]?.(state, revision) ?? null;
}

/** The state that a write leaves. Rows that it did not touch stay the same objects, so screens can pass them over. */
export async function stateAfter(writer: Writer, before: GardenState): Promise<GardenState> {
  let state = before;
  const unknown = new Set<TableName>();
  for (const revision of writer.revisions) {
    if (revision === null) return readState(writer, TABLE_NAMES, null);
    const patch = patchOf(state, revision);
    if (patch) state = { ...state, ...patch };
    else unknown.add(revision.table);
  }
  return unknown.size === 0 ? state : readState(writer, [...unknown].sort(), state);
}
