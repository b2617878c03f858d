// On which days pairs are reminded, if nothing is logged until then.
import { groupBy, onceForEach } from '../lists';
import { duePairsOn, type DuePair } from '../rules/due-pairs';
import type { GardenState } from '../rules/garden-state';
import type { Settings } from '../rules/model';
import { addDays, daysBetween, firstOfMonth, latest, type LocalDate } from '../time/dates';

const WEEK = 7;
const FOLLOW_UP_DAYS = [1, 3, WEEK];
const DAYS_AHEAD = 365;

/** The pairs that are due by a date, as it sees them. Feeding or moving a pair takes it out. */
export interface Reminded {
  /** Those that the date's notification counts. */
  pairs: DuePair[];
  stillWaiting: DuePair[];
}

// A nursery's hundreds of pairs share a few dozen due dates.
const byDueDate = onceForEach((pairs: DuePair[]) => groupBy(pairs, ({ dueDate }) => dueDate));

function pairsByDueDate(state: GardenState, day: LocalDate): Map<LocalDate, DuePair[]> {
  return byDueDate(duePairsOn(state, day));
}

/** A pair that was already late when reminding came on is followed up from that day. */
function followedUpFrom(dueDate: LocalDate, { remindingSince }: Settings): LocalDate {
  return latest(dueDate, remindingSince);
}

function isFollowedUp(dueDate: LocalDate, date: LocalDate, settings: Settings): boolean {
  if (!settings.followUps) return false;
  const days = daysBetween(followedUpFrom(dueDate, settings), date);
  return FOLLOW_UP_DAYS.includes(days) || (days > WEEK && date.endsWith('-01'));
}

export function remindedOn(state: GardenState, date: LocalDate): Reminded {
  const reminded: Reminded = { pairs: [], stillWaiting: [] };
  for (const [dueDate, pairs] of pairsByDueDate(state, date)) {
    if (dueDate > date) break;
    const counted = dueDate === date || isFollowedUp(dueDate, date, state.settings);
    reminded[counted ? 'pairs' : 'stillWaiting'].push(...pairs);
  }
  return reminded;
}

/** In order, each date from yesterday on that may have a notification. */
export function possibleDates(state: GardenState, today: LocalDate): LocalDate[] {
  const { settings } = state;
  const [yesterday, end] = [addDays(today, -1), addDays(today, DAYS_AHEAD)];
  const datesOf = (dueDate: LocalDate): LocalDate[] => [
    dueDate,
    ...(settings.followUps ? FOLLOW_UP_DAYS : []).map((days) =>
      addDays(followedUpFrom(dueDate, settings), days),
    ),
  ];
  const firsts = [];
  for (let first = firstOfMonth(yesterday); first <= end; first = firstOfMonth(first, 1)) firsts.push(first);

  const dueNow = new Set(pairsByDueDate(state, today).keys());
  // A feeding that is missed comes back in its next season.
  const dueLater = new Set(firsts.flatMap((first) => [...pairsByDueDate(state, first).keys()]));
  const withinYear = [...firsts, ...[...dueLater].filter((date) => !dueNow.has(date)).flatMap(datesOf)];
  const dates = new Set([...[...dueNow].flatMap(datesOf), ...withinYear.filter((date) => date <= end)]);
  return [...dates].filter((date) => date >= yesterday).sort();
}
