// The pairs that are switched on and have a due date, as they are seen on a given day.
import { compareDates } from './dates';
import { doseKey } from './dose';
import { dueOn, timingOf, type Due, type Timing } from './due-date';
import type { GardenState } from './garden-state';
import { groupBy } from './lists';
import type { Dose, LocalDate, Pair } from './model';
import { needsOf } from './schedule';

interface ActivePair extends Pair {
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

type Source = Pick<GardenState, 'groups' | 'fertilizers' | 'schedules' | 'settings'>;

/** By group, then by fertilizer. */
function listActivePairs({ groups, fertilizers, schedules, settings }: Source): ActivePair[] {
  const schedulesOf = groupBy(schedules, ({ groupId }) => groupId);
  const ranks = new Map(fertilizers.map(({ id }, rank) => [id, rank]));
  const rankOf = ({ fertilizerId }: Pair): number => ranks.get(fertilizerId) ?? -1;
  const timings = new Map<string, Timing>();
  return groups.flatMap((group) =>
    (schedulesOf.get(group.id) ?? [])
      .sort((a, b) => rankOf(a) - rankOf(b))
      .flatMap((schedule) => {
        const fertilizer = fertilizers[rankOf(schedule)];
        if (!fertilizer || !schedule.enabled || schedule.nextDueDate === null) return [];
        const own = timingOf({ schedule, group, fertilizer }, settings);
        const key = JSON.stringify(own);
        const timing = timings.get(key) ?? own;
        timings.set(key, timing);
        const { dose } = needsOf(fertilizer, schedule);
        return {
          groupId: group.id,
          fertilizerId: fertilizer.id,
          groupName: group.name,
          color: group.color,
          fertilizerName: fertilizer.name,
          dose,
          mix: `${doseKey(dose)} ${fertilizer.id}`,
          timing,
        };
      }),
  );
}

function listDuePairs(pairs: ActivePair[], day: LocalDate): DuePair[] {
  const timings = new Set(pairs.map(({ timing }) => timing));
  const dues = new Map([...timings].map((timing) => [timing, dueOn(timing, day)]));
  return pairs
    .flatMap((pair) => {
      const due = dues.get(pair.timing);
      return due ? { ...pair, ...due } : [];
    })
    .sort((a, b) => compareDates(a.dueDate, b.dueDate));
}

function createLists(source: Source): (day: LocalDate) => DuePair[] {
  const pairs = listActivePairs(source);
  const seasonal = pairs.some(({ timing }) => timing.months !== null);
  const lists = new Map<string, DuePair[]>();
  return (day) => {
    // Time moves a due date only when a rest month begins.
    const month = seasonal ? day.slice(0, 7) : '';
    const list = lists.get(month) ?? listDuePairs(pairs, day);
    lists.set(month, list);
    return list;
  };
}

let known: { inputs: unknown[]; listOn: (day: LocalDate) => DuePair[] } | undefined;

/** By due date, group and fertilizer. The same state gives the same list, so screens and reminders share it. */
export function duePairsOn(state: Source, day: LocalDate): DuePair[] {
  const inputs = [state.groups, state.fertilizers, state.schedules, state.settings.pausedUntil];
  if (!known?.inputs.every((input, index) => input === inputs[index]))
    known = { inputs, listOn: createLists(state) };
  return known.listOn(day);
}
