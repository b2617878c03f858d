import { createQueue } from '../queue';
import type { Language } from '../rules/choices';
import type { GardenState } from '../rules/garden-state';
import type { Device } from '../services';
import { TRANSLATIONS } from '../text/i18n';
import { planReminders, type Plan } from './plan';
import { reconcile, type Scope, type Step } from './reconcile';
import type { Labels, Reminder, Reminders } from './reminders';
import type { ReminderReport } from './status';
import { outdatedInTray } from './tray';

interface Context extends Pick<Device, 'reminders' | 'clock' | 'logError'> {
  state(): Promise<GardenState>;
  /** Turns reminders off once permission is revoked, and on again once it is back. */
  followPermission(granted: boolean): Promise<void>;
  /** By `pairKey`. */
  storeIds(ids: Map<string, string>): Promise<void>;
  onReport(report: ReminderReport): void;
}

/**
 * Gives the function that makes the system's pending notifications match the database. Rebuilds run one at
 * a time, and callers share one that has not started yet. It never rejects: a failure goes into the report.
 */
export function createRebuild(context: Context): (scope: Scope) => Promise<void> {
  const { reminders, logError } = context;
  const enqueue = createQueue();
  let waiting: Promise<void> | null = null;
  let waitingScope: Scope = 'changes';
  let labelledIn: Language | null = null;

  async function label(language: Language): Promise<void> {
    await reminders.setLabels?.(labelsIn(language));
    labelledIn = language;
  }

  async function runWaiting(): Promise<void> {
    const scope = waitingScope;
    [waiting, waitingScope] = [null, 'changes'];
    let report: ReminderReport = { failed: true, pending: [] };
    try {
      const { language } = (await context.state()).settings;
      if (language !== labelledIn) await label(language).catch(logError);
      report = await rebuild(context, scope);
    } catch (error) {
      logError(error);
    }
    context.onReport(report);
  }

  return (scope) => {
    if (scope === 'all') waitingScope = scope;
    return (waiting ??= enqueue(runWaiting));
  };
}

function labelsIn(language: Language): Labels {
  const { t } = TRANSLATIONS[language];
  return {
    channel: t('notification.channel'),
    channelDescription: t('notification.channelDescription'),
    done: t('due.done'),
    tomorrow: t('notification.tomorrow'),
  };
}

async function rebuild(context: Context, scope: Scope): Promise<ReminderReport> {
  const { reminders, clock, logError } = context;
  let failed = false;
  /** Null where the call fails, which stops no other. */
  const attempt = <Value>(call: Promise<Value>): Promise<Value | null> =>
    call.catch((error: unknown) => {
      logError(error);
      failed = true;
      return null;
    });

  const permission = await attempt(reminders.getPermission());
  const granted = permission === 'granted';
  let state = await context.state();
  if (permission !== null && (granted ? state.awaitsPermission : state.settings.remindersEnabled)) {
    await context.followPermission(granted);
    state = await context.state();
  }

  // In this order, one that fires between the two calls is seen in the tray, and is not shown again.
  const before = await attempt(readPending(reminders));
  const delivered = [...((await reminders.getDelivered().catch(logError)) ?? [])];
  const moment = clock();
  const plan = state.settings.remindersEnabled ? planReminders(state, moment) : null;
  const steps = reconcile({ pending: before, delivered }, plan, scope, moment.now);

  const notSet = new Set<string | undefined>();
  for (const step of steps) {
    if ('replacedBy' in step && notSet.has(step.replacedBy)) continue;
    const done = (await attempt(carryOut(reminders, step))) !== null;
    if (done && step.kind === 'showThenCancel') delivered.push(step.reminder);
    if (!done && step.kind === 'schedule') notSet.add(step.reminder.id);
    if (!done && 'makesRoom' in step) break;
  }
  const pending = (steps.length > 0 ? await attempt(readPending(reminders)) : before) ?? [];

  // The reminders are set by now, so a fault in this bookkeeping is no reason to say that they are not.
  await context.storeIds(nextIds(plan, pending)).catch(logError);
  for (const id of outdatedInTray(delivered, state)) await reminders.dismiss(id).catch(logError);
  if (failed || permission === null) return { failed: true, pending };
  return { failed, permission, hibernates: reminders.hibernates ?? false, pending, state };
}

async function readPending(reminders: Reminders): Promise<Reminder[]> {
  return [...(await reminders.getPending())].sort((a, b) => a.fireAt - b.fireAt);
}

async function carryOut(reminders: Reminders, step: Step): Promise<void> {
  switch (step.kind) {
    case 'schedule':
      return reminders.schedule([step.reminder]);
    case 'showThenCancel':
      await reminders.showNow(step.reminder);
      return reminders.cancel(step.reminder.id);
    case 'cancel':
      return reminders.cancel(step.id);
    case 'cancelAll':
      return reminders.cancelAll();
  }
}

/** The pending notification that next covers each pair. */
function nextIds(plan: Plan | null, pending: Reminder[]): Map<string, string> {
  const ids = new Map<string, string>();
  for (const { id } of pending) {
    for (const { key } of plan?.pairsOf.get(id) ?? []) if (!ids.has(key)) ids.set(key, id);
  }
  return ids;
}
