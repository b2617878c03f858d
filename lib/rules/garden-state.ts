// All that is stored apart from the history. It does not grow with the years.
import { byId, groupBy, onceForEach } from '../lists';
import type { LocalDate } from '../time/dates';
import type { Offer } from './choices';
import type { PairRows } from './due-date';
import type { Fertilizer, Group, Pair, Schedule, Settings } from './model';
import { blankSchedule } from './schedule';

export interface GardenState {
  settings: Settings;
  answeredOffers: Offer[];
  awaitsPermission: boolean;
  /** In name order, as the fertilizers are. */
  groups: Group[];
  fertilizers: Fertilizer[];
  schedules: Schedule[];
  latestFeedingDate: LocalDate | null;
  /** When the first feeding was entered, whatever its date. */
  firstEnteredAt: string | null;
  /** By group id. A deleted fertilizer has no schedule that could say. */
  lastFedDeletedFertilizer: Map<string, LocalDate | null>;
}

/** Gives a group's schedule for one fertilizer, or a blank one where it has none. */
export function schedulesFor(
  schedules: Schedule[],
  fertilizerId: string,
): (groupId: Pair['groupId']) => Schedule {
  const known = new Map(
    schedules.filter((row) => row.fertilizerId === fertilizerId).map((row) => [row.groupId, row]),
  );
  return (groupId) => known.get(groupId) ?? blankSchedule({ groupId, fertilizerId });
}

export const schedulesByGroup = onceForEach((schedules: Schedule[]) =>
  groupBy(schedules, ({ groupId }) => groupId),
);
const groupsById = onceForEach(byId<Group>);
const fertilizersById = onceForEach(byId<Fertilizer>);

/** A pair that has no schedule gets a blank one. One whose group or fertilizer is gone is passed over. */
export function rowsOf(state: GardenState, pairs: Pair[]): PairRows[] {
  const [groups, fertilizers] = [groupsById(state.groups), fertilizersById(state.fertilizers)];
  const schedules = schedulesByGroup(state.schedules);
  return pairs.flatMap((pair) => {
    const [group, fertilizer] = [groups.get(pair.groupId), fertilizers.get(pair.fertilizerId)];
    const schedule = schedules
      .get(pair.groupId)
      ?.find(({ fertilizerId }) => fertilizerId === pair.fertilizerId);
    return group && fertilizer ? { schedule: schedule ?? blankSchedule(pair), group, fertilizer } : [];
  });
}
