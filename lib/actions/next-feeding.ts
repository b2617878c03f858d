import { revisePairs } from '../db/schedules';
import type { Replaced } from '../db/writer';
import type { PairRows } from '../due-date';
import { chosenFertilizer } from '../feeding-draft';
import { checkDate, type Problems } from '../forms';
import type { Garden, Transaction } from '../garden';
import type { LocalDate } from '../model';
import {
  choosableDates,
  outcomeOf,
  pairsIn,
  type Move,
  type NextFeedingForm,
  type Shortcut,
} from '../next-feeding';
import { accept, refuse, type Result } from '../result';
import { pairKey } from '../schedule';
import { chosenGroups, targetProblems } from '../targets';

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
    const pairs = pairsIn(form, state);
    const date = checkDate(form.date, choosableDates(pairs, state.settings, moment.today));
    const move = shortcut ?? (date.ok && { on: date.value });
    if (move && pairs.length > 0) return accept(await writeMove(transaction, pairs, move));
    const groupCount = pairs.length || chosenGroups(form.groupIds, state.groups).length;
    return refuse({
      ...targetProblems(chosenFertilizer(form, state) !== undefined, groupCount, state),
      ...(!shortcut && !date.ok && { date: date.refusal }),
    });
  });
}
