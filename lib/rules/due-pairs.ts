// The pairs that are switched on and have a due date, as they are seen on a given day. A pair whose rows have
// not changed stays the same object, so that screens and reminders do no work for it again.
import { groupBy, onceForEach, sameItems } from '../lists';
import type { LocalDate } from '../time/dates';
import { doseKey } from './dose';
import { dueOn, timingOf, type Due, type PairRows, type Timing } from './due-date';
import { schedulesByGroup, type GardenState } from './garden-state';
import type { Dose, Pair, Schedule } from './model';
import { needsOf, pairKey } from './schedule';

interface ActivePair extends Pair {
  key: string;
  groupName: string;
  color: string;
  fertilizerName: string;
  dose: Dose;
  /** The same for all the pairs that one can serves: one fertilizer at one dose. */
  mix: string;
  /** Pairs that are fed together share one, so that their dates are worked out once. */
  timing: Timing;
}

export interface DuePair extends ActivePair, Due {}

interface Known {
  /** What it was made from, besides its schedule. */
  sources: unknown[];
  pair: ActivePair;
  /** As it is due in the seasons that were asked for. */
  seen: DuePair[];
}

const knownPairs = new WeakMap<Schedule, Known>();
const duesByMonth = onceForEach<Timing, Map<string, Due | null>>(() => new Map());

function activePair({ schedule, group, fertilizer }: PairRows, timing: Timing): ActivePair {
  const { dose } = needsOf(fertilizer, schedule);
  return {
    key: pairKey(schedule),
    groupId: group.id,
    fertilizerId: fertilizer.id,
    groupName: group.name,
    color: group.color,
    fertilizerName: fertilizer.name,
    dose,
    mix: `${doseKey(dose)} ${fertilizer.id}`,
    timing,
  };
}

/** By group, then by fertilizer. */
function listActivePairs({ groups, fertilizers, schedules, settings }: GardenState): Known[] {
  const ranks = new Map(fertilizers.map(({ id }, rank) => [id, rank]));
  const rankOf = ({ fertilizerId }: Pair): number => ranks.get(fertilizerId) ?? -1;
  const timings = new Map<string, Timing>();

  function know(rows: PairRows): Known {
    const sources = [rows.group, rows.fertilizer, settings.pausedUntil];
    const before = knownPairs.get(rows.schedule);
    if (before && sameItems(before.sources, sources)) return before;
    const own = timingOf(rows, settings);
    const key = JSON.stringify(own);
    if (!timings.has(key)) timings.set(key, own);
    const known = { sources, pair: activePair(rows, timings.get(key) ?? own), seen: [] };
    knownPairs.set(rows.schedule, known);
    return known;
  }

  const pairs = [];
  const schedulesOf = schedulesByGroup(schedules);
  for (const group of groups) {
    for (const schedule of [...(schedulesOf.get(group.id) ?? [])].sort((a, b) => rankOf(a) - rankOf(b))) {
      const fertilizer = fertilizers[rankOf(schedule)];
      if (fertilizer && schedule.enabled && schedule.nextDueDate !== null)
        pairs.push(know({ schedule, group, fertilizer }));
    }
  }
  return pairs;
}

function asSeenOn({ pair, seen }: Known, day: LocalDate, month: string): DuePair | null {
  const dues = duesByMonth(pair.timing);
  const season = pair.timing.months === null ? '' : month;
  if (!dues.has(season)) dues.set(season, dueOn(pair.timing, day));
  const due = dues.get(season);
  if (!due) return null;
  const before = seen.find(({ dueDate }) => dueDate === due.dueDate);
  if (before) return before;
  const duePair = { ...pair, ...due };
  seen.push(duePair);
  return duePair;
}

function createLists(state: GardenState): (day: LocalDate) => DuePair[] {
  const pairs = listActivePairs(state);
  const seasonal = pairs.some(({ pair }) => pair.timing.months !== null);
  const lists = new Map<string, DuePair[]>();

  function listOn(day: LocalDate, month: string): DuePair[] {
    const due = pairs.map((known) => asSeenOn(known, day, month)).filter((pair) => pair !== null);
    const byDate = groupBy(due, ({ dueDate }) => dueDate);
    return [...byDate.keys()].sort().flatMap((date) => byDate.get(date) ?? []);
  }

  return (day) => {
    // Time moves a due date only when a rest month begins.
    const month = seasonal ? day.slice(0, 7) : '';
    const list = lists.get(month) ?? listOn(day, month);
    lists.set(month, list);
    return list;
  };
}

let latest: { sources: unknown[]; listOn: (day: LocalDate) => DuePair[] } | undefined;

/** By due date, group and fertilizer. The same state gives the same list, so screens and reminders share it. */
export function duePairsOn(state: GardenState, day: LocalDate): DuePair[] {
  const sources = [state.groups, state.fertilizers, state.schedules, state.settings.pausedUntil];
  if (!latest || !sameItems(latest.sources, sources)) latest = { sources, listOn: createLists(state) };
  return latest.listOn(day);
}
