import { listDuePairs, updatePairs } from '../db/schedules';
import { readSettings, writeSettings } from '../db/settings';
import { TRANSLATIONS } from '../i18n';
import type { DuePair, Settings } from '../model';
import { createQueue } from '../queue';
import type { Services } from '../services';
import { pairsByDate } from './days';
import { planReminders, type PlannedReminder } from './plan';
import { dateOfReminder, type PendingReminder, type Reminders } from './reminders';
import type { ReminderReport } from './status';

export interface RebuildListeners {
  /** The stored data changed, so screens should read it again. */
  onChange(): void;
  onReport(report: ReminderReport): void;
}

/**
 * Gives the function that makes the system's pending notifications match the database. Rebuilds run one at
 * a time, and callers share one that has not started yet. It never rejects: a failure goes into the report.
 */
export function createRebuild(services: Services, listeners: RebuildListeners): () => Promise<void> {
  const enqueue = createQueue();
  let waiting: Promise<void> | null = null;

  return () =>
    (waiting ??= enqueue(async () => {
      waiting = null;
      const report = await rebuild(services, listeners).catch((error: unknown): ReminderReport => {
        services.logError(error);
        return { failed: true, pending: [] };
      });
      listeners.onReport(report);
    }));
}

async function rebuild(services: Services, listeners: RebuildListeners): Promise<ReminderReport> {
  const { database, reminders, clock, logError } = services;
  const [stored, pairs] = await database.read(
    async (sql) => [await readSettings(sql), await listDuePairs(sql)] as const,
  );

  const { t } = TRANSLATIONS[stored.language];
  await reminders.nameChannel?.(t('notification.channel'), t('notification.channelDescription'));
  const permission = await reminders.getPermission();
  const settings = { ...stored, remindersEnabled: stored.remindersEnabled && permission === 'granted' };
  if (settings.remindersEnabled !== stored.remindersEnabled) {
    await database.transaction((sql) => writeSettings(sql, { remindersEnabled: false }));
    listeners.onChange();
  }

  // Planned before anything is cancelled, so that a fault in planning leaves the old reminders in place.
  const plan = planReminders(pairs, settings, clock());
  await reminders.cancelAll();
  const failed = await reminders.schedule(plan.map(({ pairs: _covered, ...reminder }) => reminder)).then(
    () => false,
    (error: unknown) => {
      logError(error);
      return true;
    },
  );
  const pending = [...(await reminders.getPending())].sort((a, b) => a.fireAt - b.fireAt);

  // The reminders are set by now, so a fault in this bookkeeping is no reason to say that they are not.
  await storeNotificationIds(services, pairs, plan, pending).catch(logError);
  await clearTray(reminders, pairs, settings).catch(logError);

  if (failed) return { failed, pending };
  return { failed, pending, permission, settings, firstDueDate: pairs[0]?.nextDueDate ?? null };
}

async function storeNotificationIds(
  { database }: Services,
  pairs: DuePair[],
  plan: PlannedReminder[],
  pending: PendingReminder[],
): Promise<void> {
  const pendingIds = new Set(pending.map(({ id }) => id));
  const nextId = new Map<DuePair, string>();
  for (const reminder of plan.filter(({ id }) => pendingIds.has(id))) {
    for (const pair of reminder.pairs) if (!nextId.has(pair)) nextId.set(pair, reminder.id);
  }
  const changes = pairs.flatMap((pair) => {
    const notificationId = nextId.get(pair) ?? null;
    if (notificationId === pair.notificationId) return [];
    return { groupId: pair.groupId, fertilizerId: pair.fertilizerId, notificationId };
  });
  if (changes.length > 0) await database.transaction((sql) => updatePairs(sql, changes));
}

/** A delivered reminder stays for as long as some pair still falls on its date. Feeding moves a pair off it. */
async function clearTray(reminders: Reminders, pairs: DuePair[], settings: Settings): Promise<void> {
  for (const id of await reminders.getDelivered()) {
    const date = dateOfReminder(id);
    if (date !== null && !pairsByDate(pairs, settings, date).has(date)) await reminders.dismiss(id);
  }
}
