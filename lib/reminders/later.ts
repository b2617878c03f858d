// The days to which reminders can be put off.
import { addDays, daysBetween, latest, yearAfter } from '../dates';
import type { DateRange } from '../forms';
import type { DuePair, LocalDate } from '../model';

const DELAYS = ['tomorrow', 'inThreeDays', 'skipRound'] as const;

export type Delay = (typeof DELAYS)[number];

/** From the first day that would move a reminder, to a year after today or after the due date. */
export function laterRange(today: LocalDate, dueDate?: LocalDate): Required<DateRange> {
  const start = latest(today, dueDate);
  return { min: addDays(start, 1), max: yearAfter(start) };
}

/** Null where there is no round to skip. */
export function dateAfter(
  delay: Delay,
  { nextDueDate, cycleDays }: DuePair,
  today: LocalDate,
): LocalDate | null {
  if (delay !== 'skipRound') return addDays(today, delay === 'tomorrow' ? 1 : 3);
  if (cycleDays === null) return null;
  const rounds = Math.max(1, Math.floor(daysBetween(nextDueDate, today) / cycleDays) + 1);
  return addDays(nextDueDate, rounds * cycleDays);
}

/** The delays that would move any of the pairs, each with its dates, the earliest first. */
export function possibleDelays(pairs: DuePair[], today: LocalDate): { delay: Delay; dates: LocalDate[] }[] {
  return DELAYS.flatMap((delay) => {
    const dates = pairs.flatMap((pair) => {
      const date = dateAfter(delay, pair, today);
      return date !== null && date > pair.nextDueDate ? date : [];
    });
    return dates.length > 0 ? { delay, dates: [...new Set(dates)].sort() } : [];
  });
}
