// On which days a pair is reminded. Nothing here changes a due date.
import { addDays, firstOfMonth, latest } from '../dates';
import type { DuePair, LocalDate, Settings } from '../model';
import type { PairDates } from '../rounds';

const FOLLOW_UP_DAYS = [1, 3, 7];
const MONTHLY_FOLLOW_UPS_WITHIN_DAYS = 365;

export function isPaused(pausedUntil: LocalDate | null, today: LocalDate): pausedUntil is LocalDate {
  return pausedUntil !== null && pausedUntil > today;
}

export function reminderDay(pair: PairDates, pausedUntil: LocalDate | null): LocalDate {
  return latest(pair.nextDueDate, pausedUntil);
}

function firstsOfMonths(from: LocalDate, today: LocalDate): LocalDate[] {
  const end = addDays(today, MONTHLY_FOLLOW_UPS_WITHIN_DAYS);
  const firsts = [];
  for (let first = firstOfMonth(from); first <= end; first = firstOfMonth(first, 1)) firsts.push(first);
  return firsts;
}

function withFollowUps(day: LocalDate, firsts: LocalDate[]): LocalDate[] {
  const soon = FOLLOW_UP_DAYS.map((days) => addDays(day, days));
  const lastOfThem = latest(day, ...soon);
  return [day, ...soon, ...firsts.filter((first) => first > lastOfThem)];
}

/** The pairs that each date reminds of, from `from` on. Pairs keep their order. */
export function pairsByDate(
  pairs: DuePair[],
  { followUps, pausedUntil }: Settings,
  from: LocalDate,
  today = from,
): Map<LocalDate, DuePair[]> {
  const firsts = followUps ? firstsOfMonths(from, today) : [];
  // A nursery's hundreds of pairs share a few dozen reminder days.
  const datesByDay = new Map<LocalDate, LocalDate[]>();
  const byDate = new Map<LocalDate, DuePair[]>();
  for (const pair of pairs) {
    const day = reminderDay(pair, pausedUntil);
    const dates =
      datesByDay.get(day) ?? (followUps ? withFollowUps(day, firsts) : [day]).filter((date) => date >= from);
    datesByDay.set(day, dates);
    for (const date of dates) {
      const sharing = byDate.get(date);
      if (sharing) sharing.push(pair);
      else byDate.set(date, [pair]);
    }
  }
  return byDate;
}

/** The pairs that the notification of `date` counts as things stand. Feeding or putting off takes a pair out. */
export function pairsRemindedOn(pairs: DuePair[], settings: Settings, date: LocalDate): DuePair[] {
  return pairsByDate(pairs, settings, date).get(date) ?? [];
}
