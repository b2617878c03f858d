import type { Moment } from '../clock';
import type { LocalDate, Settings } from '../model';
import type { PendingReminder, Permission } from './reminders';

/** What a rebuild found. `pending` is read back from the system, nearest first. */
export type ReminderReport =
  | { failed: true; pending: PendingReminder[] }
  | {
      failed: false;
      pending: PendingReminder[];
      permission: Permission;
      settings: Settings;
      firstDueDate: LocalDate | null;
    };

export type ReminderStatus =
  | { state: 'failed' | 'blocked' | 'off' | 'overdue' | 'idle' }
  | { state: 'paused'; until: LocalDate }
  | { state: 'next'; reminder: PendingReminder };

export function upcomingReminders(report: ReminderReport, now: number): PendingReminder[] {
  return report.pending.filter(({ fireAt }) => fireAt > now);
}

export function isPaused(pausedUntil: LocalDate | null, today: LocalDate): pausedUntil is LocalDate {
  return pausedUntil !== null && pausedUntil > today;
}

/** `justRefused` covers Android, which after one refusal still reports that it may ask again. */
export function reminderStatus(report: ReminderReport, moment: Moment, justRefused = false): ReminderStatus {
  if (report.failed) return { state: 'failed' };
  const { permission, settings, firstDueDate } = report;
  if (permission === 'denied' || (permission === 'unasked' && justRefused)) return { state: 'blocked' };
  if (!settings.remindersEnabled) return { state: 'off' };
  if (isPaused(settings.pausedUntil, moment.today)) return { state: 'paused', until: settings.pausedUntil };
  const [reminder] = upcomingReminders(report, moment.now);
  if (reminder) return { state: 'next', reminder };
  return { state: firstDueDate !== null && firstDueDate <= moment.today ? 'overdue' : 'idle' };
}
