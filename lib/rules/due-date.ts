// A pair's one due date. Every screen, preview and notification gets it from `dueOn`.
import {
  addDays,
  daysBetween,
  firstOfMonth,
  isRealDate,
  latest,
  monthOf,
  type LocalDate,
} from '../time/dates';
import { MONTHS } from './choices';
import type { Fertilizer, Group, Schedule, Settings } from './model';
import { chosenDateOf } from './schedule';

/** Feeding months leave a cycle this long alone, so that November's yearly manure stays in November. */
const LONG_CYCLE_DAYS = 180;
/** How far into a new season a feed may start in order to keep its rhythm. */
const OPENING_DAYS = 14;

/** A pair, with the two records that it joins. */
export interface PairRows {
  schedule: Schedule;
  group: Group;
  fertilizer: Fertilizer;
}

/** All that a pair's due date depends on, apart from the day on which it is seen. */
export interface Timing {
  ownDate: LocalDate | null;
  chosen: boolean;
  cycleDays: number | null;
  /** Null where months do not act. Empty where the group and the fertilizer share none. */
  months: number[] | null;
  pausedUntil: LocalDate | null;
}

export interface Due {
  dueDate: LocalDate;
  reason: 'cycle' | 'chosen' | 'season' | 'pause';
}

export function isPaused(pausedUntil: LocalDate | null, today: LocalDate): pausedUntil is LocalDate {
  return pausedUntil !== null && pausedUntil > today;
}

function sharedMonths(first: number[] | null, second: number[] | null): number[] | null {
  return first && second ? first.filter((month) => second.includes(month)) : (first ?? second);
}

export function timingOf(
  { schedule, group, fertilizer }: PairRows,
  garden: Pick<Settings, 'pausedUntil'>,
): Timing {
  const cycleDays = schedule.cycleDays ?? fertilizer.cycleDays;
  const seasonal = cycleDays !== null && cycleDays < LONG_CYCLE_DAYS;
  return {
    ownDate: schedule.nextDueDate,
    chosen: chosenDateOf(schedule) !== null,
    cycleDays,
    months: seasonal ? sharedMonths(group.feedingMonths, fertilizer.feedingMonths) : null,
    pausedUntil:
      group.pausedUntil === null ? garden.pausedUntil : latest(group.pausedUntil, garden.pausedUntil),
  };
}

export function isResting(months: number[] | null, date: LocalDate): boolean {
  return months !== null && !months.includes(monthOf(date));
}

/** The 1st of the nearest such month, from the date's own on, or with -1, back. */
export function nearestMonth(
  kind: 'feeding' | 'rest',
  months: number[],
  date: LocalDate,
  direction: 1 | -1 = 1,
): LocalDate | null {
  const monthAt = (away: number): number => ((monthOf(date) + 11 + direction * away) % 12) + 1;
  const away = MONTHS.findIndex((_, steps) => months.includes(monthAt(steps)) === (kind === 'feeding'));
  return away === -1 ? null : firstOfMonth(date, direction * away);
}

/** The first date on or after `from` that lies whole cycles after `date`. */
function inStep(date: LocalDate, cycleDays: number, from: LocalDate): LocalDate {
  return addDays(date, Math.max(1, Math.ceil(daysBetween(date, from) / cycleDays)) * cycleDays);
}

function inSeason(
  ownDate: LocalDate,
  { chosen, cycleDays, months }: Timing,
  day: LocalDate,
): LocalDate | null {
  if (months === null || cycleDays === null) return ownDate;
  const lastRest = nearestMonth('rest', months, day, -1);
  const missed = lastRest !== null && lastRest > ownDate;
  if (!missed && (chosen || !isResting(months, ownDate))) return ownDate;
  const opening = nearestMonth('feeding', months, missed ? lastRest : ownDate);
  if (opening === null || !isRealDate(opening)) return null;
  const date = inStep(ownDate, cycleDays, opening);
  return daysBetween(opening, date) < OPENING_DAYS ? date : opening;
}

/** The due date as it is seen on `day`, of which only the month matters. */
export function dueOn(timing: Timing, day: LocalDate): Due | null {
  const { ownDate, chosen, pausedUntil } = timing;
  const dueDate = ownDate && inSeason(ownDate, timing, latest(day, pausedUntil));
  if (dueDate === null) return null;
  if (isPaused(pausedUntil, dueDate)) return { dueDate: pausedUntil, reason: 'pause' };
  if (dueDate !== ownDate) return { dueDate, reason: 'season' };
  return { dueDate, reason: chosen ? 'chosen' : 'cycle' };
}

/** The first date after `day` that is whole cycles after `date`, moved out of a rest month. */
export function cyclesOn(timing: Timing, date: LocalDate, day: LocalDate): LocalDate | null {
  if (timing.cycleDays === null) return null;
  const ownDate = inStep(date, timing.cycleDays, addDays(day, 1));
  if (!isRealDate(ownDate)) return null;
  return dueOn({ ...timing, ownDate, chosen: false }, day)?.dueDate ?? null;
}
