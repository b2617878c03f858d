import { latest } from '../dates';
import { revisePairs } from '../db/schedules';
import { writeSettings } from '../db/settings';
import type { Replaced } from '../db/writer';
import type { Problem } from '../field-rules';
import { checkDate, type Problems } from '../forms';
import type { Garden, Transaction } from '../garden';
import type { DuePair, LocalDate, Pair } from '../model';
import { dateAfter, laterRange, type Delay } from '../reminders/later';
import { accept, refuse, type Result } from '../result';
import { choiceOf, NO_CHOICE, pairKey } from '../schedule';
import type { GroupChoice } from '../targets';

export interface LaterForm {
  /** The pairs of a round or of a group, in due order. */
  pairs: DuePair[];
  /** Those of their groups that are to be put off. */
  groupIds: GroupChoice;
  date: LocalDate | null;
}

export interface PutOff {
  /** The first day on which one of the pairs is to be fed again. */
  until: LocalDate;
  replaced: Replaced;
}

export function chosenPairs({ pairs, groupIds }: LaterForm): DuePair[] {
  return groupIds === 'all' ? pairs : pairs.filter(({ groupId }) => groupIds.includes(groupId));
}

export async function writePutOff(
  transaction: Transaction,
  pairs: DuePair[],
  dateOf: (pair: DuePair) => LocalDate | null,
): Promise<PutOff> {
  const { today } = transaction.moment;
  const chosen = new Map(pairs.map((pair) => [pairKey(pair), latest(pair.nextDueDate, dateOf(pair))]));
  const moved = pairs.filter((pair) => chosen.get(pairKey(pair)) !== pair.nextDueDate);
  await revisePairs(transaction, moved, (schedule, fertilizer) =>
    choiceOf(chosen.get(pairKey(schedule)) ?? today, schedule, fertilizer, today),
  );
  const [until = today] = [...chosen.values()].sort();
  return { until, replaced: transaction.writer.replaced };
}

/** By `delay`, or else to the form's date. */
export function putOff(
  garden: Garden,
  form: LaterForm,
  delay?: Delay,
): Promise<Result<PutOff, Problems<LaterForm>>> {
  return garden.write(async (transaction) => {
    const { today } = transaction.moment;
    const { date } = form;
    const pairs = chosenPairs(form);
    if (!pairs[0]) return refuse({ groupIds: 'groupMissing' });
    if (delay) return accept(await writePutOff(transaction, pairs, (pair) => dateAfter(delay, pair, today)));
    const checked = checkDate(date, laterRange(today, pairs[0].nextDueDate));
    return checked.ok
      ? accept(await writePutOff(transaction, pairs, () => date))
      : refuse({ date: checked.refusal });
  });
}

/** Puts the pairs back on their cycles. */
export function bringBack(garden: Garden, pairs: Pair[]): Promise<Replaced> {
  return garden.write(async (transaction) => {
    await revisePairs(transaction, pairs, () => NO_CHOICE);
    return transaction.writer.replaced;
  });
}

export function pauseUntil(garden: Garden, date: LocalDate): Promise<Result<LocalDate, Problem>> {
  return garden.write(async ({ writer, moment }) => {
    const checked = checkDate(date, laterRange(moment.today));
    if (checked.ok) await writeSettings(writer, { pausedUntil: date });
    return checked;
  });
}
