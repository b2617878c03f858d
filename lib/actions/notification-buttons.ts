import type { Garden } from '../garden';
import { remindedOn } from '../reminders/days';
import { digestOf } from '../reminders/digest';
import { dateOfReminder, type ReminderResponse } from '../reminders/reminders';
import { accept, refuse, type Result } from '../result';
import { rowsOf } from '../rules/garden-state';
import { gatherRounds } from '../rules/rounds';
import { addDays, latest } from '../time/dates';
import { writeRound, type Logged } from './feedings';
import { writeMove, type Moved } from './next-feeding';

/**
 * "Done" or "Tomorrow". It acts only if the notification's date still has the pairs and doses that it counted.
 * Either button takes them off that date, so a response that arrives twice acts once.
 */
export function pressNotificationButton(
  garden: Garden,
  { id, digest, button }: ReminderResponse,
): Promise<Result<Logged | Moved, 'outdated'>> {
  return garden.write<Result<Logged | Moved, 'outdated'>>(async (transaction) => {
    const { state, moment } = transaction;
    const date = dateOfReminder(id) ?? moment.today;
    const { pairs } = remindedOn(state, date);
    const [round, ...others] = gatherRounds(pairs, date);
    if (!round || digestOf(pairs) !== digest) return refuse('outdated');
    if (button === 'tomorrow') {
      // After travel west, the notification's date may still be to come.
      const tomorrow = addDays(latest(moment.today, date), 1);
      return accept(await writeMove(transaction, rowsOf(state, pairs), { notBefore: tomorrow }));
    }
    return others.length === 0
      ? accept(await writeRound(transaction, garden.newId(), round))
      : refuse('outdated');
  });
}
