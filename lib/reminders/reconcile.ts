import type { Plan } from './plan';
import type { Delivered, Reminder } from './reminders';

/** iOS keeps no more than this. */
const MOST_PENDING = 64;

export type Scope = 'all' | 'changes';

export type Step =
  | { kind: 'schedule'; reminder: Reminder }
  | { kind: 'showThenCancel'; reminder: Reminder }
  /** The next `schedule` depends on one that `makesRoom`. One that `replacedBy` another waits for that to be set. */
  | { kind: 'cancel'; id: string; makesRoom?: true; replacedBy?: string }
  | { kind: 'cancelAll' };

/** What the system holds. */
interface Held {
  /** Nearest first. Null if it cannot be read. */
  pending: Reminder[] | null;
  delivered: Delivered[];
}

function isSame(first: Reminder, second: Reminder): boolean {
  return (Object.keys(first) as (keyof Reminder)[]).every((field) => first[field] === second[field]);
}

/**
 * The calls that turn what the system holds into the plan, which is null while reminders are off. Stopped after
 * any of them, the nearest reminder of the old plan or the new one is pending or has been shown.
 */
export function reconcile(
  { pending, delivered }: Held,
  plan: Plan | null,
  scope: Scope,
  now: number,
): Step[] {
  if (plan === null) return pending?.length === 0 ? [] : [{ kind: 'cancelAll' }];
  if (pending === null) return plan.upcoming.map((reminder) => ({ kind: 'schedule', reminder }));
  const steps: Step[] = [];
  const held = new Map(pending.map((reminder) => [reminder.id, reminder]));

  // Only the latest is shown: it names the earlier one's pairs too.
  const missed = plan.passed.filter(({ id }) => held.has(id));
  for (const reminder of missed) {
    const { id } = reminder;
    const show = reminder === missed.at(-1) && !delivered.some((shown) => shown.id === id);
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
  const nearestOld = pending.find(({ fireAt }) => fireAt > now)?.id;
  const nearestNew = plan.upcoming[0]?.id;
  const replacedBy = nearestNew === undefined || held.has(nearestNew) ? undefined : nearestNew;
  return [
    ...steps,
    ...unwanted.map((id): Step => ({ kind: 'cancel', id, ...(id === nearestOld && { replacedBy }) })),
  ];
}
