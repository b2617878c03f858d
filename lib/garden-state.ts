// All that is stored apart from the history, and what screens derive from it. It does not grow with the years.
import { compareDates, latest } from './dates';
import { doseKey } from './dose';
import { groupBy } from './lists';
import type { DuePair, Fertilizer, Group, LocalDate, Offer, Pair, Schedule, Settings } from './model';
import { blankSchedule, chosenDateOf, isInUse, needsOf, type Needs } from './schedule';

export interface GardenState {
  settings: Settings;
  answeredOffers: Offer[];
  awaitsPermission: boolean;
  /** In name order, as the fertilizers are. */
  groups: Group[];
  fertilizers: Fertilizer[];
  schedules: Schedule[];
  /** By due date, group and fertilizer: the order in which lists and notifications name them. */
  duePairs: DuePair[];
  latestFeedingDate: LocalDate | null;
  /** By group id. A deleted fertilizer has no schedule that could say. */
  lastFedDeletedFertilizer: Map<string, LocalDate | null>;
}

export interface GroupSummary extends Group {
  lastFedDate: LocalDate | null;
  /** The pair that is to be fed first. */
  next: DuePair | undefined;
}

export interface GroupSchedule extends Needs {
  schedule: Schedule;
  fertilizer: Fertilizer;
}

function ranked<Item extends { id: string }>(items: Item[]): Map<string, { item: Item; rank: number }> {
  return new Map(items.map((item, rank) => [item.id, { item, rank }]));
}

export function listDuePairs(state: Pick<GardenState, 'groups' | 'fertilizers' | 'schedules'>): DuePair[] {
  const [groups, fertilizers] = [ranked(state.groups), ranked(state.fertilizers)];
  const listed: { pair: DuePair; rank: number }[] = [];
  for (const schedule of state.schedules) {
    const { groupId, fertilizerId, enabled, nextDueDate } = schedule;
    const group = groups.get(groupId);
    const fertilizer = fertilizers.get(fertilizerId);
    if (!group || !fertilizer || !enabled || nextDueDate === null) continue;
    const { cycleDays, dose } = needsOf(fertilizer.item, schedule);
    const pair = {
      groupId,
      fertilizerId,
      groupName: group.item.name,
      color: group.item.color,
      fertilizerName: fertilizer.item.name,
      dose,
      mix: `${doseKey(dose)} ${fertilizerId}`,
      cycleDays,
      nextDueDate,
      chosen: chosenDateOf(schedule) !== null,
    };
    listed.push({ pair, rank: group.rank * fertilizers.size + fertilizer.rank });
  }
  return listed
    .sort((a, b) => compareDates(a.pair.nextDueDate, b.pair.nextDueDate) || a.rank - b.rank)
    .map(({ pair }) => pair);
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

export function summarizeGroups(state: GardenState): GroupSummary[] {
  const lastFed = new Map(state.lastFedDeletedFertilizer);
  for (const { groupId, lastFedDate } of state.schedules) {
    if (lastFedDate !== null) lastFed.set(groupId, latest(lastFedDate, lastFed.get(groupId)));
  }
  const next = groupBy(state.duePairs, ({ groupId }) => groupId);
  return state.groups.map((group) => ({
    ...group,
    lastFedDate: lastFed.get(group.id) ?? null,
    next: next.get(group.id)?.[0],
  }));
}

/** By due date, and those with none last. */
export function listGroupSchedules(
  { fertilizers, schedules }: GardenState,
  groupId: string,
): GroupSchedule[] {
  const own = schedules.filter((schedule) => schedule.groupId === groupId && isInUse(schedule));
  const dueDateOf = ({ schedule }: GroupSchedule): LocalDate => schedule.nextDueDate ?? '9999-99-99';
  return fertilizers
    .flatMap((fertilizer) => {
      const schedule = own.find(({ fertilizerId }) => fertilizerId === fertilizer.id);
      return schedule ? { schedule, fertilizer, ...needsOf(fertilizer, schedule) } : [];
    })
    .sort((a, b) => compareDates(dueDateOf(a), dueDateOf(b)));
}
