import type { GardenState } from '../garden-state';
import type { LocalDate, Offer, Settings } from '../model';
import { compareNames } from '../names';
import { rowsAsJson } from './bulk-statements';
import { onlyRow, type Reader } from './database';
import { StorageError } from './faults';
import { TABLES, type TableName } from './tables';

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
    (dates: [string, LocalDate | null][]) => ({ lastFedDeletedFertilizer: new Map(dates) }),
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
