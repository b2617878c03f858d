import { removeFeeding, writeFeeding } from '../db/feedings';
import { revisePairs } from '../db/schedules';
import type { Replaced } from '../db/writer';
import {
  changedDose,
  chosenFertilizer,
  feedingProblems,
  splitByDose,
  type FeedingDraft,
} from '../forms/feeding-draft';
import { checkForm, feedingForm, type Problems } from '../forms/forms';
import type { Garden, Transaction } from '../garden';
import { accept, refuse, type Result } from '../result';
import { duePairsOn } from '../rules/due-pairs';
import type { Dose } from '../rules/model';
import { gatherRounds, type Round } from '../rules/rounds';
import { ownDose } from '../rules/schedule';
import type { LocalDate } from '../time/dates';

export interface Logged {
  groupCount: number;
  fertilizerName: string;
  doses: Dose[];
  date: LocalDate;
  replaced: Replaced;
}

/** Writes one feeding for each dose. */
export function saveFeeding(
  garden: Garden,
  draft: FeedingDraft,
): Promise<Result<Logged, Problems<FeedingDraft>>> {
  return garden.write(async (transaction) => {
    const { writer, state, moment } = transaction;
    const fertilizer = chosenFertilizer(draft, state);
    const fertilizerName = fertilizer?.name ?? draft.deletedFertilizerName;
    const form = checkForm(feedingForm, draft);
    const problems = feedingProblems(draft, state, moment.today);
    if (!form.ok || fertilizerName === null || Object.keys(problems).length > 0) return refuse(problems);

    const feedings = splitByDose(draft, state);
    const groups = feedings.flatMap((feeding) => feeding.groups);
    const shared = { ...form.value, fertilizerId: fertilizer?.id ?? null, fertilizerName };
    for (const [index, feeding] of feedings.entries()) {
      const id = index === 0 ? draft.id : `${draft.id}-${index}`;
      await writeFeeding(transaction, { ...shared, ...feeding.dose, id, groups: feeding.groups });
    }
    const kept = draft.keepDose && changedDose(draft, state);
    if (kept && fertilizer) {
      const pairs = groups.flatMap(({ groupId }) =>
        groupId ? { groupId, fertilizerId: fertilizer.id } : [],
      );
      await revisePairs(transaction, pairs, () => ownDose(kept));
    }
    const doses = feedings.map(({ dose }) => dose);
    return accept({
      groupCount: groups.length,
      fertilizerName,
      doses,
      date: draft.date,
      replaced: writer.replaced,
    });
  });
}

export function deleteFeeding(garden: Garden, id: string): Promise<Replaced> {
  return garden.write(async (transaction) => {
    await removeFeeding(transaction, id);
    return transaction.writer.replaced;
  });
}

/** Writes the round as one feeding, now, with its dose. */
export async function writeRound(
  transaction: Transaction,
  id: string,
  { fertilizerId, fertilizerName, dose, pairs }: Round,
): Promise<Logged> {
  const { today: date, time } = transaction.moment;
  await writeFeeding(transaction, {
    id,
    fertilizerId,
    fertilizerName,
    ...dose,
    date,
    time,
    note: '',
    groups: pairs,
  });
  return {
    groupCount: pairs.length,
    fertilizerName,
    doses: [dose],
    date,
    replaced: transaction.writer.replaced,
  };
}

/** "Done". It logs only the pairs that the grower saw and that are still in that round of today. */
export function logRound(garden: Garden, seen: Round): Promise<Result<Logged, 'outdated'>> {
  return garden.write(async (transaction) => {
    const { state, moment } = transaction;
    const round = gatherRounds(duePairsOn(state, moment.today), moment.today).find(
      ({ key }) => key === seen.key,
    );
    const seenIds = new Set(seen.pairs.map(({ groupId }) => groupId));
    const pairs = round?.pairs.filter(({ groupId }) => seenIds.has(groupId)) ?? [];
    if (round?.workDay !== moment.today || pairs.length === 0) return refuse('outdated');
    return accept(await writeRound(transaction, garden.newId(), { ...round, pairs }));
  });
}
