import { suggestsExport } from '../backup/suggestion';
import { duePairsOn, type DuePair } from '../rules/due-pairs';
import type { GardenState } from '../rules/garden-state';
import type { Moment } from '../time/clock';
import { addDays, type LocalDate } from '../time/dates';
import type { WallClock } from '../time/zone';
import type { Permission, Reminder } from './reminders';

/** Travel west can put a feeding this far ahead. Only a wrong clock puts it further. */
const TRAVEL_DAYS = 2;
/** Android can put an app to sleep after about three months unused. */
const LONG_REST_DAYS = 60;

/**
 * What a rebuild found. `pending` is read back from the system, nearest first. The status goes by the state that
 * it was built from, or for a moment after each write it would miss a reminder that is about to be set.
 */
export type ReminderReport = { pending: Reminder[] } & (
  { failed: true } | { failed: false; permission: Permission; hibernates: boolean; state: GardenState }
);

export type ReminderStatus =
  /** `waiting`: a feeding is due and no reminder is coming. `stopped`: every pair with a due date is off. */
  | { state: 'failed' | 'off' | 'waiting' | 'stopped' | 'idle' }
  | { state: 'blocked'; canAsk: boolean }
  /** `unreminded` counts the late feedings that have no reminder of their own. */
  | { state: 'next'; reminder: WallClock; unreminded: number; mayHibernate: boolean };

/** What the Calendar shows above its grid, one at a time. */
type Notice =
  | { kind: 'status' }
  | { kind: 'export' }
  | { kind: 'futureFeeding'; date: LocalDate }
  | { kind: 'offer'; offer: 'remindersEnabled' | 'followUps' };

export function upcomingReminders(report: ReminderReport, now: number): Reminder[] {
  return report.pending.filter(({ fireAt }) => fireAt > now);
}

function overdue(pairs: DuePair[], today: LocalDate): DuePair[] {
  return pairs.filter(({ dueDate }) => dueDate < today);
}

export function reminderStatus(
  report: ReminderReport,
  { now, today }: Pick<Moment, 'now' | 'today'>,
): ReminderStatus {
  if (report.failed) return { state: 'failed' };
  const { state } = report;
  const { settings, awaitsPermission, schedules } = state;
  if (awaitsPermission) return { state: 'blocked', canAsk: report.permission === 'unasked' };
  if (!settings.remindersEnabled) return { state: 'off' };
  const [reminder] = upcomingReminders(report, now);
  const pairs = duePairsOn(state, today);
  if (reminder) {
    const unreminded = settings.followUps ? 0 : overdue(pairs, today).length;
    const mayHibernate = report.hibernates && reminder.date > addDays(today, LONG_REST_DAYS);
    return {
      state: 'next',
      reminder: { date: reminder.date, time: reminder.time },
      unreminded,
      mayHibernate,
    };
  }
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
  moment: Moment,
): Notice | null {
  const { today } = moment;
  const { settings, answeredOffers, latestFeedingDate } = state;
  const duePairs = duePairsOn(state, today);
  if (isUrgent(status)) return { kind: 'status' };
  if (latestFeedingDate !== null && latestFeedingDate > addDays(today, TRAVEL_DAYS)) {
    return { kind: 'futureFeeding', date: latestFeedingDate };
  }
  const offer = settings.remindersEnabled ? 'followUps' : 'remindersEnabled';
  const concerned = settings.remindersEnabled ? overdue(duePairs, today) : duePairs;
  if (concerned.length > 0 && !answeredOffers.includes(offer)) return { kind: 'offer', offer };
  return suggestsExport(state, moment) ? { kind: 'export' } : null;
}
