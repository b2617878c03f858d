import type { DuePair } from '../due-pairs';
import type { GardenState } from '../garden-state';
import { TRANSLATIONS } from '../i18n';
import type { Language } from '../model';
import { createQueue } from '../queue';
import { pairKey } from '../schedule';
import type { Device } from '../services';
import { remindedOn } from './days';
import { planReminders, type Plan } from './plan';
import { reconcile, type Scope, type Step } from './reconcile';
import { dateOfReminder, type Labels, type Reminder, type Reminders } from './reminders';
import type { ReminderReport } from './status';

interface Context extends Pick<Device, 'reminders' | 'clock' | 'logError'> {
  state(): Promise<GardenState>;
  /** Turns the setting off, once permission has been revoked. */
  switchOff(): Promise<void>;
  storeIds(idsByPair: Map<DuePair, string>): Promise<void>;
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
      const state = await context.state();
      if (state.settings.language !== labelledIn) await label(state.settings.language).catch(logError);
      report = await rebuild(context, state, scope);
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

async function rebuild(context: Context, state: GardenState, scope: Scope): Promise<ReminderReport> {
  const { reminders, clock, logError } = context;
  const { settings } = state;
  const permission = await reminders.getPermission();
  const on = settings.remindersEnabled && permission === 'granted';
  if (settings.remindersEnabled && !on) await context.switchOff();

  // In this order, one that fires between the two calls is seen in the tray, and is not shown again.
  const before = await readPending(reminders);
  const delivered = (await reminders.getDelivered().catch(logError)) ?? [];
  const plan = on ? planReminders(state, clock()) : null;
  const steps = reconcile({ pending: before, delivered }, plan, scope);

  let failed = false;
  for (const step of steps) {
    try {
      await carryOut(reminders, step);
    } catch (error) {
      logError(error);
      failed = true;
      if ('makesRoom' in step) break;
    }
  }
  const pending = steps.length > 0 ? await readPending(reminders) : before;

  // The reminders are set by now, so a fault in this bookkeeping is no reason to say that they are not.
  await context.storeIds(nextIds(plan, pending)).catch(logError);
  await clearTray(reminders, delivered, state).catch(logError);
  return { failed, permission, pending, state };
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
function nextIds(plan: Plan | null, pending: Reminder[]): Map<DuePair, string> {
  const first = new Map<string, [DuePair, string]>();
  for (const { id } of pending) {
    for (const pair of plan?.pairsOf.get(id) ?? [])
      if (!first.has(pairKey(pair))) first.set(pairKey(pair), [pair, id]);
  }
  return new Map(first.values());
}

/** A delivered reminder stays for as long as some pair still falls on its date. */
async function clearTray(reminders: Reminders, delivered: string[], state: GardenState): Promise<void> {
  for (const id of delivered) {
    const date = dateOfReminder(id);
    if (date !== null && remindedOn(state, date).pairs.length === 0) await reminders.dismiss(id);
  }
}
