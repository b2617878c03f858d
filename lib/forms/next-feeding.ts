// The ways to move a pair's next feeding, worked out alike for the sheet's previews and for the write.
import { cyclesOn, dueOn, timingOf, type PairRows } from '../rules/due-date';
import { rowsOf, type GardenState } from '../rules/garden-state';
import type { Pair, Schedule, Settings } from '../rules/model';
import { choiceOf, chosenDateOf, NO_CHOICE, withOwnDate, type ScheduleChanges } from '../rules/schedule';
import { addDays, earliest, latest, yearAfter, type LocalDate } from '../time/dates';
import { checkDate, type DateRange, type Problems } from './forms';
import { chosenGroups, targetProblems, type Targets } from './targets';

export const SHORTCUTS = ['tomorrow', 'inThreeDays', 'skipRound'] as const;

export type Shortcut = (typeof SHORTCUTS)[number] | 'backToCycle';

/** `notBefore` leaves alone a pair that is due later. */
export type Move = Shortcut | { on: LocalDate } | { notBefore: LocalDate };

export interface NextFeedingForm extends Targets {
  /** Set for "Plan a feeding", which asks for the fertilizer and the groups. */
  planning: boolean;
  /** Today's other rounds, as the grower saw them. */
  otherRounds: Pair[][];
  wholeDay: boolean;
  date: LocalDate | null;
}

export interface Outcome {
  /** The schedules that change, as they will be. */
  moved: Schedule[];
  /** The due dates that all the pairs will have, each once, the earliest first. */
  dueDates: LocalDate[];
}

export function pairsIn(form: NextFeedingForm, state: GardenState): PairRows[] {
  const fertilizerId = form.fertilizerId ?? '';
  const own = chosenGroups(form.groupIds, state.groups).map(({ id }) => ({ groupId: id, fertilizerId }));
  return rowsOf(state, form.wholeDay ? [...own, ...form.otherRounds.flat()] : own);
}

/** Today or later, after each last feeding, and within a year of today or of the present due date. */
export function choosableDates(pairs: PairRows[], settings: Settings, today: LocalDate): DateRange {
  const [first = today, ...others] = pairs.map((rows) =>
    latest(today, dueOn(timingOf(rows, settings), today)?.dueDate),
  );
  const lastFed = latest(addDays(today, -1), ...pairs.map(({ schedule }) => schedule.lastFedDate));
  return { min: addDays(lastFed, 1), max: yearAfter(earliest(first, ...others)) };
}

export function moveProblems(
  form: NextFeedingForm,
  state: GardenState,
  today: LocalDate,
): Problems<NextFeedingForm> {
  const pairs = pairsIn(form, state);
  const date = checkDate(form.date, choosableDates(pairs, state.settings, today));
  const hasFertilizer = state.fertilizers.some(({ id }) => id === form.fertilizerId);
  return {
    ...targetProblems(hasFertilizer, pairs.length || chosenGroups(form.groupIds, state.groups).length, state),
    ...(!date.ok && { date: date.refusal }),
  };
}

function changesFor(
  move: Move,
  rows: PairRows,
  settings: Settings,
  today: LocalDate,
): ScheduleChanges | null {
  const { schedule, fertilizer } = rows;
  const choose = (date: LocalDate | null): ScheduleChanges | null =>
    date === null ? null : { ...choiceOf(date, schedule, fertilizer, today), enabled: true };
  if (move === 'backToCycle') return chosenDateOf(schedule) === null ? null : NO_CHOICE;
  if (typeof move === 'object' && 'on' in move) return choose(move.on);

  const timing = timingOf(rows, settings);
  const dueDate = dueOn(timing, today)?.dueDate ?? null;
  if (move === 'skipRound') return choose(dueDate && cyclesOn(timing, dueDate, today));
  const date = typeof move === 'object' ? move.notBefore : addDays(today, move === 'tomorrow' ? 1 : 3);
  return date > latest('', dueDate, schedule.lastFedDate) ? choose(date) : null;
}

export function outcomeOf(move: Move, pairs: PairRows[], settings: Settings, today: LocalDate): Outcome {
  const moved: Schedule[] = [];
  const dueDates = new Set<LocalDate>();
  for (const rows of pairs) {
    const changes = changesFor(move, rows, settings, today);
    const schedule = changes ? withOwnDate({ ...rows.schedule, ...changes }, rows.fertilizer) : rows.schedule;
    const due = dueOn(timingOf({ ...rows, schedule }, settings), today);
    if (changes) moved.push(schedule);
    if (due) dueDates.add(due.dueDate);
  }
  return { moved, dueDates: [...dueDates].sort() };
}
