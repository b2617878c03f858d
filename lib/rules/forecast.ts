// The rounds that a stretch of the calendar will hold, if each is done on its day.
import { groupBy } from '../lists';
import { compareNames } from '../text/names';
import { addDays, daysBetween, earliest, type LocalDate } from '../time/dates';
import { cyclesOn, nearestMonth, type Timing } from './due-date';
import type { DuePair } from './due-pairs';
import { gatherRounds, workDay, type Round } from './rounds';

const REPEATS_WITHIN_DAYS = 365;

/** Both ends are included. */
export type Stretch = [first: LocalDate, last: LocalDate];

/** The work days within the stretch that follow a feeding on `start`. */
function repeatsAfter(start: LocalDate, timing: Timing, [first, last]: Stretch): LocalDate[] {
  const { cycleDays, months } = timing;
  const days = [];
  for (let day: LocalDate | null = start; cycleDays !== null && day !== null && day <= last;) {
    if (day > start && day >= first) days.push(day);
    // Whole cycles before the stretch are jumped over, as far as the next rest month.
    const jumpEnd: LocalDate = earliest(first, months && nearestMonth('rest', months, day));
    const cycles: number = Math.max(0, Math.floor((daysBetween(day, jumpEnd) - 1) / cycleDays));
    const fedOn: LocalDate = addDays(day, cycles * cycleDays);
    day = cyclesOn(timing, fedOn, fedOn);
  }
  return days;
}

/** The pairs that are expected on each day of the stretch. A day can come more than once. */
function repeatsIn(pairs: DuePair[], today: LocalDate, [first, last]: Stretch): [LocalDate, DuePair[]][] {
  const stretch: Stretch = [first, earliest(last, addDays(today, REPEATS_WITHIN_DAYS))];
  return [...groupBy(pairs, ({ timing }) => timing)].flatMap(([timing, alike]) =>
    repeatsAfter(workDay(alike[0], today), timing, stretch).map((day): [LocalDate, DuePair[]] => [
      day,
      alike,
    ]),
  );
}

/** The day's rounds that can be logged or moved, and those that are only expected. */
export function roundsOn(
  pairs: DuePair[],
  today: LocalDate,
  day: LocalDate,
): Record<'next' | 'expected', Round[]> {
  const repeated = repeatsIn(pairs, today, [day, day]).flatMap(([, alike]) => alike);
  const expected = repeated
    .map((pair) => ({ ...pair, dueDate: day }))
    .sort((a, b) => compareNames(a.groupName, b.groupName));
  return {
    next: gatherRounds(
      pairs.filter((pair) => workDay(pair, today) === day),
      today,
    ),
    expected: gatherRounds(expected, today),
  };
}

/** How many rounds of each kind the days of the stretch have. */
export function countRounds(
  pairs: DuePair[],
  today: LocalDate,
  stretch: Stretch,
): Record<'next' | 'expected', Record<LocalDate, number>> {
  function countMixes(entries: [LocalDate, DuePair[]][]): Record<LocalDate, number> {
    const mixes = new Map<LocalDate, Set<string>>();
    for (const [day, alike] of entries) {
      const ofDay = mixes.get(day) ?? new Set();
      for (const { mix } of alike) ofDay.add(mix);
      mixes.set(day, ofDay);
    }
    return Object.fromEntries([...mixes].map(([day, { size }]) => [day, size]));
  }
  return {
    next: countMixes([...groupBy(pairs, (pair) => workDay(pair, today))]),
    expected: countMixes(repeatsIn(pairs, today, stretch)),
  };
}
