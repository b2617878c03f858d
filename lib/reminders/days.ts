// On which days a pair is reminded. Nothing here changes a due date.
import { addDays, daysBetween, firstOfMonth, latest } from '../dates';
import type { DuePair, LocalDate, Settings } from '../model';

const FOLLOW_UP_DAYS = [1, 3, 7];
const MONTHLY_FOLLOW_UPS_WITHIN_DAYS = 365;

type PairDates = Pick<DuePair, 'nextDueDate' | 'remindOn'>;

export interface LaterChoice {
  kind: 'tomorrow' | 'inThreeDays' | 'skipRound';
  date: LocalDate;
}

export function reminderDay(pair: PairDates, pausedUntil: LocalDate | null): LocalDate {
  return latest(pair.nextDueDate, pair.remindOn, pausedUntil);
}

/** The reminder day and its follow-ups, from `today` on. */
function reminderDates(day: LocalDate, followUps: boolean, today: LocalDate): LocalDate[] {
  const dates = [day];
  if (followUps) {
    dates.push(...FOLLOW_UP_DAYS.map((days) => addDays(day, days)));
    const start = latest(firstOfMonth(latest(day, ...dates), 1), firstOfMonth(today));
    const end = addDays(today, MONTHLY_FOLLOW_UPS_WITHIN_DAYS);
    for (let first = start; first <= end; first = firstOfMonth(first, 1)) dates.push(first);
  }
  return dates.filter((date) => date >= today);
}

/** The pairs that each date reminds of, from `today` on. Pairs keep their order. */
export function pairsByDate<Item extends PairDates>(
  pairs: Item[],
  { followUps, pausedUntil }: Pick<Settings, 'followUps' | 'pausedUntil'>,
  today: LocalDate,
): Map<LocalDate, Item[]> {
  // A nursery's hundreds of pairs share a few dozen reminder days.
  const datesByDay = new Map<LocalDate, LocalDate[]>();
  const byDate = new Map<LocalDate, Item[]>();
  for (const pair of pairs) {
    const day = reminderDay(pair, pausedUntil);
    const dates = datesByDay.get(day) ?? reminderDates(day, followUps, today);
    datesByDay.set(day, dates);
    for (const date of dates) {
      const sharing = byDate.get(date) ?? [];
      sharing.push(pair);
      byDate.set(date, sharing);
    }
  }
  return byDate;
}

/** The first day that "remind me later" can name. An earlier one would leave the reminder where it is. */
export function earliestLaterDate(nextDueDate: LocalDate, today: LocalDate): LocalDate {
  return addDays(latest(nextDueDate, today), 1);
}

export function laterChoices(
  { nextDueDate, cycleDays }: Pick<DuePair, 'nextDueDate' | 'cycleDays'>,
  today: LocalDate,
): LaterChoice[] {
  const rounds = Math.max(1, Math.floor(daysBetween(nextDueDate, today) / cycleDays) + 1);
  const choices: LaterChoice[] = [
    { kind: 'tomorrow', date: addDays(today, 1) },
    { kind: 'inThreeDays', date: addDays(today, 3) },
    { kind: 'skipRound', date: addDays(nextDueDate, rounds * cycleDays) },
  ];
  return choices.filter(({ date }) => date >= earliestLaterDate(nextDueDate, today));
}

/** The day to which the grower has moved the pair's reminder, while that is still to come. */
export function postponedTo(
  pair: PairDates,
  pausedUntil: LocalDate | null,
  today: LocalDate,
): LocalDate | null {
  const moved = pair.remindOn !== null && pair.remindOn > pair.nextDueDate && pair.remindOn >= today;
  return moved ? reminderDay(pair, pausedUntil) : null;
}
