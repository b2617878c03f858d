import { revisePairs } from '../db/schedules';
import type { Replaced } from '../db/writer';
import type { Problems } from '../forms/forms';
import {
  moveProblems,
  outcomeOf,
  pairsIn,
  type Move,
  type NextFeedingForm,
  type Shortcut,
} from '../forms/next-feeding';
import type { Garden, Transaction } from '../garden';
import { accept, refuse, type Result } from '../result';
import type { PairRows } from '../rules/due-date';
import { pairKey } from '../rules/schedule';
import type { LocalDate } from '../time/dates';

export interface Moved {
  /** The due dates that the pairs now have, the earliest first. */
  dueDates: LocalDate[];
  replaced: Replaced;
}

export async function writeMove(transaction: Transaction, pairs: PairRows[], move: Move): Promise<Moved> {
  const { writer, state, moment } = transaction;
  const { moved, dueDates } = outcomeOf(move, pairs, state.settings, moment.today);
  const byPair = new Map(moved.map((schedule) => [pairKey(schedule), schedule]));
  await revisePairs(transaction, moved, (stored) => {
    const { plannedOn, plannedAfter, enabled } = byPair.get(pairKey(stored)) ?? stored;
    return { plannedOn, plannedAfter, enabled };
  });
  return { dueDates, replaced: writer.replaced };
}

/** By a shortcut, or else to the form's date. */
export function moveNextFeeding(
  garden: Garden,
  form: NextFeedingForm,
  shortcut?: Shortcut,
): Promise<Result<Moved, Problems<NextFeedingForm>>> {
  return garden.write(async (transaction) => {
    const { state, moment } = transaction;
    const { date, ...ofTargets } = moveProblems(form, state, moment.today);
    const move = shortcut ?? (form.date !== null && !date && { on: form.date });
    if (!move || Object.keys(ofTargets).length > 0)
      return refuse({ ...ofTargets, ...(!shortcut && date && { date }) });
    return accept(await writeMove(transaction, pairsIn(form, state), move));
  });
}
