// Growers mix one can and walk the beds, so screens and notifications speak of rounds.
import { groupBy, sameItems } from '../lists';
import { compareNames } from '../text/names';
import { addDays, compareDates, latest, type LocalDate } from '../time/dates';
import type { DuePair } from './due-pairs';
import type { Dose } from './model';

const DUE_SOON_DAYS = 7;

/** The pairs that share a fertilizer, a dose and a work day. */
export interface Round {
  key: string;
  workDay: LocalDate;
  /** The earliest of its pairs'. */
  dueDate: LocalDate;
  fertilizerId: string;
  fertilizerName: string;
  dose: Dose;
  pairs: DuePair[];
}

export function dueStatus(dueDate: LocalDate, today: LocalDate): 'overdue' | 'due' | 'upcoming' {
  if (dueDate < today) return 'overdue';
  return dueDate === today ? 'due' : 'upcoming';
}

export function workDay({ dueDate }: DuePair, today: LocalDate): LocalDate {
  return latest(today, dueDate);
}

export function dueSoon(pairs: DuePair[], today: LocalDate): DuePair[] {
  const last = addDays(today, DUE_SOON_DAYS);
  return pairs.filter(({ dueDate }) => dueDate <= last);
}

function compareRounds(first: Round, second: Round): number {
  return (
    compareDates(first.workDay, second.workDay) ||
    compareDates(first.dueDate, second.dueDate) ||
    compareNames(first.fertilizerName, second.fertilizerName) ||
    (first.dose.amount ?? 0) - (second.dose.amount ?? 0)
  );
}

/** Each pair's next round. The pairs come in due order, and keep it within a round. */
export function gatherRounds(duePairs: DuePair[], today: LocalDate): Round[] {
  return [...groupBy(duePairs, (pair) => `${workDay(pair, today)} ${pair.mix}`)]
    .map(([key, pairs]) => {
      const { fertilizerId, fertilizerName, dose, dueDate } = pairs[0];
      return {
        key,
        workDay: workDay(pairs[0], today),
        dueDate,
        fertilizerId,
        fertilizerName,
        dose,
        pairs,
      };
    })
    .sort(compareRounds);
}

/** In order. One of `added` takes the place of a round with its key. */
export function withRounds(rounds: Round[], added: Round[]): Round[] {
  return [...new Map([...rounds, ...added].map((round) => [round.key, round])).values()].sort(compareRounds);
}

/** The rounds, with each that has the same pairs as before being the same object, and so the list if all are. */
export function keepingUnchanged(before: Round[] = [], rounds: Round[]): Round[] {
  const known = new Map(before.map((round) => [round.key, round]));
  const kept = rounds.map((round) => {
    const earlier = known.get(round.key);
    return earlier && sameItems(earlier.pairs, round.pairs) ? earlier : round;
  });
  return sameItems(before, kept) ? before : kept;
}
