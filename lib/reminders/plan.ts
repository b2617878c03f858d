import type { Moment } from '../clock';
import { addDays, compareDates } from '../dates';
import type { DuePair, LocalDate, Settings } from '../model';
import { gatherRounds } from '../rounds';
import { pairsByDate, reminderDay } from './days';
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

export function planReminders(duePairs: DuePair[], settings: Settings, moment: Moment): Plan {
  const plan: Plan = { upcoming: [], passed: [], pairsOf: new Map() };
  const reminderDays = duePairs.map((pair) => reminderDay(pair, settings.pausedUntil));

  function reminderFor(date: LocalDate, pairs: DuePair[]): Reminder {
    const counted = new Set(pairs);
    const stillWaiting = duePairs.filter(
      (pair, index) => (reminderDays[index] ?? date) < date && !counted.has(pair),
    );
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

  const days = pairsByDate(duePairs, settings, addDays(moment.today, -1), moment.today);
  for (const [date, pairs] of [...days].sort(([a], [b]) => compareDates(a, b))) {
    if (plan.upcoming.length === MAX_NOTIFICATIONS) break;
    const reminder = reminderFor(date, pairs);
    plan[reminder.fireAt > moment.now ? 'upcoming' : 'passed'].push(reminder);
    plan.pairsOf.set(reminder.id, pairs);
  }
  return plan;
}
