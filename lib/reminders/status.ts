import type { Moment } from '../clock';
import { addDays } from '../dates';
import { duePairsOn, type DuePair } from '../due-pairs';
import type { GardenState } from '../garden-state';
import type { LocalDate } from '../model';
import type { Permission, Reminder } from './reminders';

/** Travel west can put a feeding this far ahead. Only a wrong clock puts it further. */
const TRAVEL_DAYS = 2;

/**
 * What a rebuild found. `pending` is read back from the system, nearest first. The status goes by the state that
 * it was built from, or for a moment after each write it would miss a reminder that is about to be set.
 */
export type ReminderReport = { pending: Reminder[] } & (
  { failed: true } | { failed: false; permission: Permission; state: GardenState }
);

export type ReminderStatus =
  /** `waiting`: a feeding is due and no reminder is coming. `stopped`: every pair with a due date is off. */
  | { state: 'failed' | 'blocked' | 'off' | 'waiting' | 'stopped' | 'idle' }
  /** `unreminded` counts the late feedings that have no reminder of their own. */
  | { state: 'next'; reminder: Reminder; unreminded: number };

/** What the Calendar shows above its grid, one at a time. */
type Notice =
  | { kind: 'status' }
  | { kind: 'futureFeeding'; date: LocalDate }
  | { kind: 'offer'; offer: 'remindersEnabled' | 'followUps' };

export function upcomingReminders(report: ReminderReport, now: number): Reminder[] {
  return report.pending.filter(({ fireAt }) => fireAt > now);
}

function overdue(pairs: DuePair[], today: LocalDate): DuePair[] {
  return pairs.filter(({ dueDate }) => dueDate < today);
}

/** `justRefused` covers Android, which after one refusal still reports that it may ask again. */
export function reminderStatus(
  report: ReminderReport,
  { now, today }: Pick<Moment, 'now' | 'today'>,
  justRefused = false,
): ReminderStatus {
  if (report.failed) return { state: 'failed' };
  const { state } = report;
  const { settings, answeredOffers, schedules } = state;
  const blocked = report.permission === 'denied' || (report.permission === 'unasked' && justRefused);
  if (blocked && !answeredOffers.includes('unblock')) return { state: 'blocked' };

  if (blocked || !settings.remindersEnabled) return { state: 'off' };
  const [reminder] = upcomingReminders(report, now);
  const pairs = duePairsOn(state, today);
  if (reminder)
    return { state: 'next', reminder, unreminded: settings.followUps ? 0 : overdue(pairs, today).length };
  if (pairs.some(({ dueDate }) => dueDate <= today)) return { state: 'waiting' };
  const stopped = pairs.length === 0 && schedules.some(({ enabled, nextDueDate }) => !enabled && nextDueDate);
  return { state: stopped ? 'stopped' : 'idle' };
}

/** These go above the grid, where they cannot be missed. */
export function isUrgent(status: ReminderStatus['state'] | undefined): boolean {
  return status === 'blocked' || status === 'failed';
}

export function noticeFor(
  state: GardenState,
  status: ReminderStatus['state'] | undefined,
  today: LocalDate,
): Notice | null {
  const { settings, answeredOffers, latestFeedingDate } = state;
  const duePairs = duePairsOn(state, today);
  if (duePairs.length > 0 && isUrgent(status)) return { kind: 'status' };
  if (latestFeedingDate !== null && latestFeedingDate > addDays(today, TRAVEL_DAYS)) {
    return { kind: 'futureFeeding', date: latestFeedingDate };
  }
  const offer = settings.remindersEnabled ? 'followUps' : 'remindersEnabled';
  const concerned = settings.remindersEnabled ? overdue(duePairs, today) : duePairs;
  return concerned.length > 0 && !answeredOffers.includes(offer) ? { kind: 'offer', offer } : null;
}
