import { byId } from '../lists';
import type { GardenState } from '../rules/garden-state';
import type { Fertilizer, Group, Pair, Schedule } from '../rules/model';
import { blankSchedule, pairKey, withOwnDate, type ScheduleChanges } from '../rules/schedule';
import type { LocalDate } from '../time/dates';
import { cellsOf } from './bulk-statements';
import { onlyRow, type Reader } from './database';
import { TABLES } from './tables';
import type { Writer } from './writer';

interface Context {
  writer: Writer;
  state: Pick<GardenState, 'groups' | 'fertilizers'>;
}

/** The one way to change schedules. It makes missing rows, and passes over a pair that was deleted meanwhile. */
export async function revisePairs(
  { writer, state }: Context,
  pairs: Pair[],
  changesFor: (pair: Schedule, fertilizer: Fertilizer, group: Group) => ScheduleChanges,
): Promise<void> {
  const groups = byId(state.groups);
  const fertilizers = byId(state.fertilizers);
  await writer.revise('schedules', pairs, (stored) => {
    const schedules = new Map([...pairs.map(blankSchedule), ...stored].map((row) => [pairKey(row), row]));
    return [...schedules.values()].flatMap((schedule) => {
      const fertilizer = fertilizers.get(schedule.fertilizerId);
      const group = groups.get(schedule.groupId);
      if (!fertilizer || !group) return [];
      return withOwnDate({ ...schedule, ...changesFor(schedule, fertilizer, group) }, fertilizer);
    });
  });
}

/** The greatest date among each pair's feedings, by `pairKey`. */
export async function readLastFedDates(
  reader: Reader,
  pairs: Pair[],
): Promise<Map<string, LocalDate | null>> {
  const { json } = await onlyRow<{ json: string }>(
    reader,
    `SELECT json_group_array((
       SELECT max(date) FROM eventGroups WHERE groupId = value ->> 0 AND fertilizerId = value ->> 1
     )) AS json FROM jsonb_each(?)`,
    [JSON.stringify(cellsOf(pairs, TABLES.schedules.key))],
  );
  const dates = JSON.parse(json) as (LocalDate | null)[];
  return new Map(pairs.map((pair, index) => [pairKey(pair), dates[index] ?? null]));
}

export async function refreshLastFed(context: Context, pairs: Pair[]): Promise<void> {
  const lastFedDates = await readLastFedDates(context.writer, pairs);
  await revisePairs(context, pairs, (pair) => ({ lastFedDate: lastFedDates.get(pairKey(pair)) ?? null }));
}

export function listPairsEverFed(reader: Reader): Promise<Pair[]> {
  return reader.all(
    'SELECT DISTINCT fertilizerId, groupId FROM eventGroups WHERE fertilizerId NOT NULL AND groupId NOT NULL',
  );
}
