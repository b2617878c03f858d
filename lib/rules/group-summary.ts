// Where a group stands, for its row and for Group detail.
import { compareDates, latest, type LocalDate } from '../time/dates';
import { dueOn, isPaused, isResting, timingOf, type Due, type PairRows, type Timing } from './due-date';
import { rowsOf, schedulesByGroup, type GardenState } from './garden-state';
import type { Group } from './model';
import { isInUse } from './schedule';

export interface GroupPair extends PairRows {
  timing: Timing;
  /** Null for a stopped pair too. */
  due: Due | null;
}

export interface GroupSummary {
  lastFedDate: LocalDate | null;
  nextDueDate: LocalDate | null;
  standing: 'paused' | 'stopped' | 'resting' | null;
}

/** By due date and name, and those with no date last. */
export function listGroupPairs(state: GardenState, groupId: string, today: LocalDate): GroupPair[] {
  const rank = ({ fertilizer }: GroupPair): number => state.fertilizers.indexOf(fertilizer);
  const dateOf = ({ due }: GroupPair): LocalDate => due?.dueDate ?? '9999-99-99';
  const schedules = schedulesByGroup(state.schedules).get(groupId)?.filter(isInUse) ?? [];
  return rowsOf(state, schedules)
    .map((rows) => {
      const timing = timingOf(rows, state.settings);
      return { ...rows, timing, due: rows.schedule.enabled ? dueOn(timing, today) : null };
    })
    .sort((a, b) => compareDates(dateOf(a), dateOf(b)) || rank(a) - rank(b));
}

function standingOf(group: Group, pairs: GroupPair[], today: LocalDate): GroupSummary['standing'] {
  if (isPaused(group.pausedUntil, today)) return 'paused';
  // A pair that has neither a cycle nor a date has nothing to stop or to rest from.
  const timed = pairs.filter(({ timing }) => timing.ownDate !== null);
  const running = timed.filter(({ schedule }) => schedule.enabled);
  if (running.length === 0 && timed.length > 0) return 'stopped';
  const allRest = running.length > 0 && running.every(({ timing }) => isResting(timing.months, today));
  return allRest || isResting(group.feedingMonths, today) ? 'resting' : null;
}

export function summarizeGroup(state: GardenState, group: Group, today: LocalDate): GroupSummary {
  const pairs = listGroupPairs(state, group.id, today);
  const fedDates = pairs.map(({ schedule }) => schedule.lastFedDate);
  return {
    lastFedDate: latest('', state.lastFedDeletedFertilizer.get(group.id), ...fedDates) || null,
    nextDueDate: pairs[0]?.due?.dueDate ?? null,
    standing: standingOf(group, pairs, today),
  };
}
