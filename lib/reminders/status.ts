import type { Moment } from '../clock';
import { addDays } from '../dates';
import type { GardenState } from '../garden-state';
import type { DuePair, LocalDate } from '../model';
import { isPaused, reminderDay } from './days';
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
  | { state: 'failed' | 'blocked' | 'waiting' | 'stopped' | 'idle' }
  | { state: 'off'; pausedUntil: LocalDate | null }
  | { state: 'paused'; until: LocalDate; reminder: Reminder | undefined }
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

function pairsRemindedBy({ duePairs, settings }: GardenState, date: LocalDate): DuePair[] {
  return duePairs.filter((pair) => reminderDay(pair, settings.pausedUntil) <= date);
}

/** `justRefused` covers Android, which after one refusal still reports that it may ask again. */
export function reminderStatus(
  report: ReminderReport,
  { now, today }: Pick<Moment, 'now' | 'today'>,
  justRefused = false,
): ReminderStatus {
  if (report.failed) return { state: 'failed' };
  const { state } = report;
  const { settings, answeredOffers, schedules, duePairs } = state;
  const blocked = report.permission === 'denied' || (report.permission === 'unasked' && justRefused);
  if (blocked && !answeredOffers.includes('unblock')) return { state: 'blocked' };

  const pausedUntil = isPaused(settings.pausedUntil, today) ? settings.pausedUntil : null;
  if (blocked || !settings.remindersEnabled) return { state: 'off', pausedUntil };
  const [reminder] = upcomingReminders(report, now);
  if (pausedUntil !== null) return { state: 'paused', until: pausedUntil, reminder };

  const reminded = pairsRemindedBy(state, reminder?.date === today ? addDays(today, -1) : today);
  if (reminder) {
    const unreminded = settings.followUps ? 0 : reminded.filter((pair) => pair.nextDueDate < today).length;
    return { state: 'next', reminder, unreminded };
  }
  if (reminded.length > 0) return { state: 'waiting' };
  const stopped = duePairs.length === 0 && schedules.some(({ nextDueDate }) => nextDueDate !== null);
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
  const { settings, answeredOffers, duePairs, latestFeedingDate } = state;
  if (duePairs.length > 0 && isUrgent(status)) return { kind: 'status' };
  if (latestFeedingDate !== null && latestFeedingDate > addDays(today, TRAVEL_DAYS)) {
    return { kind: 'futureFeeding', date: latestFeedingDate };
  }
  if (isPaused(settings.pausedUntil, today)) return null;
  const offer = settings.remindersEnabled ? 'followUps' : 'remindersEnabled';
  const concerned = settings.remindersEnabled ? pairsRemindedBy(state, addDays(today, -1)) : duePairs;
  return concerned.length > 0 && !answeredOffers.includes(offer) ? { kind: 'offer', offer } : null;
}
