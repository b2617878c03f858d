import type { Plan } from './plan';
import type { Reminder } from './reminders';

/** iOS keeps no more than this. */
const MOST_PENDING = 64;

export type Scope = 'all' | 'changes';

export type Step =
  | { kind: 'schedule'; reminder: Reminder }
  | { kind: 'showThenCancel'; reminder: Reminder }
  /** `makesRoom` marks one that the next `schedule` depends on. */
  | { kind: 'cancel'; id: string; makesRoom?: true }
  | { kind: 'cancelAll' };

/** What the system holds. */
interface Held {
  /** Nearest first. */
  pending: Reminder[];
  delivered: string[];
}

function isSame(first: Reminder, second: Reminder): boolean {
  return (Object.keys(first) as (keyof Reminder)[]).every((field) => first[field] === second[field]);
}

/**
 * The calls that turn what the system holds into the plan, which is null while reminders are off. Stopped after
 * any of them, the nearest reminder of the old plan or the new one is pending or has been shown.
 */
export function reconcile({ pending, delivered }: Held, plan: Plan | null, scope: Scope): Step[] {
  if (plan === null) return pending.length > 0 ? [{ kind: 'cancelAll' }] : [];
  const steps: Step[] = [];
  const held = new Map(pending.map((reminder) => [reminder.id, reminder]));

  // Only the latest is shown: it names the earlier one's pairs too.
  const missed = plan.passed.filter(({ id }) => held.has(id));
  for (const reminder of missed) {
    const { id } = reminder;
    const show = reminder === missed.at(-1) && !delivered.includes(id);
    steps.push(show ? { kind: 'showThenCancel', reminder } : { kind: 'cancel', id });
    held.delete(id);
  }

  const planned = new Set(plan.upcoming.map(({ id }) => id));
  const unwanted = [...held.keys()].filter((id) => !planned.has(id));
  // The missed ones still count, in case their cancelling fails.
  let room = MOST_PENDING - pending.length;
  for (const reminder of plan.upcoming) {
    const old = held.get(reminder.id);
    if (old && scope === 'changes' && isSame(reminder, old)) continue;
    const farthest = !old && room-- <= 0 ? unwanted.pop() : undefined;
    if (farthest !== undefined) steps.push({ kind: 'cancel', id: farthest, makesRoom: true });
    steps.push({ kind: 'schedule', reminder });
  }
  return [...steps, ...unwanted.map((id): Step => ({ kind: 'cancel', id }))];
}
