import type { DuePair } from '../rules/due-pairs';
import type { GardenState } from '../rules/garden-state';
import { gatherRounds } from '../rules/rounds';
import type { Moment } from '../time/clock';
import type { LocalDate } from '../time/dates';
import { possibleDates, remindedOn, type Reminded } from './days';
import { digestOf } from './digest';
import { reminderId, type Reminder } from './reminders';
import { wordReminder } from './wording';

const MAX_NOTIFICATIONS = 50;

export interface Plan {
  /** What should be pending, nearest first. */
  upcoming: Reminder[];
  /** Today's once its time has passed, and yesterday's, since a late alarm or a flight can cross midnight. */
  passed: Reminder[];
  /** The pairs that each title counts, by the reminder's id. */
  pairsOf: Map<string, DuePair[]>;
}

export function planReminders(state: GardenState, moment: Moment): Plan {
  const plan: Plan = { upcoming: [], passed: [], pairsOf: new Map() };
  const { settings } = state;

  function reminderFor(date: LocalDate, { pairs, stillWaiting }: Reminded): Reminder {
    const rounds = gatherRounds(pairs, date);
    const fireAt = moment.zone.instantOf(date, settings.reminderTime);
    return {
      id: reminderId(date),
      fireAt,
      // Read back from the instant, because a daylight-saving gap moves the time.
      ...moment.zone.wallClock(fireAt),
      ...wordReminder({ date, pairs, rounds, stillWaiting }, settings),
      buttons: rounds.length === 1 ? 'doneOrTomorrow' : 'tomorrow',
      digest: digestOf(pairs),
    };
  }

  for (const date of possibleDates(state, moment.today)) {
    if (plan.upcoming.length === MAX_NOTIFICATIONS) break;
    const reminded = remindedOn(state, date);
    if (reminded.pairs.length === 0) continue;
    const reminder = reminderFor(date, reminded);
    plan[reminder.fireAt > moment.now ? 'upcoming' : 'passed'].push(reminder);
    plan.pairsOf.set(reminder.id, reminded.pairs);
  }
  return plan;
}
