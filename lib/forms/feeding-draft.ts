import type { NamedTable } from '../db/groups-and-fertilizers';
import { groupBy } from '../lists';
import { DEFAULT_DOSE_UNIT, doseKey, doseOf, isSameUnit, type DoseUnit } from '../rules/dose';
import { schedulesFor, type GardenState } from '../rules/garden-state';
import type { Dose, FedGroup, FeedingWithGroups, Fertilizer } from '../rules/model';
import { needsOf } from '../rules/schedule';
import { formatNumber, parseTypedNumber } from '../text/numbers';
import type { Moment } from '../time/clock';
import type { LocalDate } from '../time/dates';
import { checkForm, feedingForm, type FeedingForm, type Problems } from './forms';
import { chosenGroups, startingTargets, targetProblems, type Targets } from './targets';

/** What the Log Feeding sheet holds. `fertilizerId` is also null while the deleted one is chosen. */
export interface FeedingDraft extends FeedingForm, Targets {
  /** Fixed when the sheet opens, so that saving twice writes the feeding once. */
  id: string;
  /** The date of the feeding under edit, or null for a new one. */
  savedDate: LocalDate | null;
  /** The parts that the grower has set. The pairs fill in the others. */
  doseUnit: Partial<DoseUnit>;
  /** "Use this dose from now on" */
  keepDose: boolean;
  deletedFertilizerName: string | null;
  deletedGroups: { name: string; selected: boolean }[];
}

export interface FeedingPrefill extends Partial<Targets> {
  date?: LocalDate;
}

/** The groups that get one dose, and so make one feeding. */
export interface DosedGroups {
  dose: Dose;
  doseUnit: DoseUnit;
  groups: FedGroup[];
}

export function draftForNewFeeding(
  id: string,
  moment: Moment,
  state: GardenState,
  prefill: FeedingPrefill,
): FeedingDraft {
  return {
    ...startingTargets(state, prefill),
    id,
    savedDate: null,
    deletedFertilizerName: null,
    deletedGroups: [],
    amount: null,
    doseUnit: {},
    keepDose: false,
    date: prefill.date ?? moment.today,
    time: moment.time,
    note: '',
  };
}

/** A recorded dose counts as set by the grower, so no choice of fertilizer replaces it. */
export function draftForEdit(feeding: FeedingWithGroups): FeedingDraft {
  const { id, fertilizerId, groups, unit, per, date, time, note } = feeding;
  return {
    id,
    savedDate: date,
    fertilizerId,
    deletedFertilizerName: fertilizerId === null ? feeding.fertilizerName : null,
    groupIds: groups.flatMap(({ groupId }) => groupId ?? []),
    deletedGroups: groups
      .filter(({ groupId }) => groupId === null)
      .map(({ groupName }) => ({ name: groupName, selected: true })),
    amount: formatNumber(feeding.amount),
    doseUnit: unit ? { unit, per } : {},
    keepDose: false,
    date,
    time,
    note,
  };
}

/** The changes that keep a record in an edit, as "(deleted)", if it is deleted while the edit is set aside. */
export function keepingDeleted(
  draft: FeedingDraft,
  table: NamedTable,
  { id, name }: { id: string; name: string },
): Partial<FeedingDraft> {
  if (draft.savedDate === null) return {};
  if (table === 'fertilizers')
    return draft.fertilizerId === id ? { fertilizerId: null, deletedFertilizerName: name } : {};
  const chosen = draft.groupIds !== 'all' && draft.groupIds.includes(id);
  return chosen ? { deletedGroups: [...draft.deletedGroups, { name, selected: true }] } : {};
}

export function chosenFertilizer(
  { fertilizerId }: Pick<Targets, 'fertilizerId'>,
  { fertilizers }: GardenState,
): Fertilizer | undefined {
  return fertilizers.find(({ id }) => id === fertilizerId);
}

function mergeByDose(feedings: DosedGroups[]): DosedGroups[] {
  return [...groupBy(feedings, ({ dose }) => doseKey(dose)).values()]
    .map((same) => ({ ...same[0], groups: same.flatMap(({ groups }) => groups) }))
    .filter(({ groups }) => groups.length > 0)
    .sort((a, b) => b.groups.length - a.groups.length);
}

/**
 * What Save writes, the largest first. While the dose is untouched each group gets its pair's.
 * A changed one goes to all. With no group chosen there is one for no group, which fills the dose field.
 */
export function splitByDose(draft: FeedingDraft, state: GardenState): [DosedGroups, ...DosedGroups[]] {
  const fertilizer = chosenFertilizer(draft, state);
  const scheduleOf = schedulesFor(state.schedules, fertilizer?.id ?? '');

  function usualFeeding(groups: FedGroup[], groupId?: string): DosedGroups {
    const needs = fertilizer && needsOf(fertilizer, groupId === undefined ? undefined : scheduleOf(groupId));
    const doseUnit = needs?.doseUnit ?? DEFAULT_DOSE_UNIT;
    return { dose: doseOf(needs?.dose.amount ?? null, doseUnit), doseUnit, groups };
  }

  const deleted = draft.deletedGroups.filter(({ selected }) => selected);
  // The fertilizer's own dose comes first, so that it leads where two are as large.
  const [lead = usualFeeding([]), ...others] = mergeByDose([
    usualFeeding(deleted.map(({ name }) => ({ groupId: null, groupName: name }))),
    ...chosenGroups(draft.groupIds, state.groups).map(({ id, name }) =>
      usualFeeding([{ groupId: id, groupName: name }], id),
    ),
  ]);
  const doseUnit = { ...lead.doseUnit, ...draft.doseUnit };
  if (draft.amount === null && isSameUnit(doseUnit, lead.doseUnit)) return [lead, ...others];
  const typed = parseTypedNumber(draft.amount ?? formatNumber(lead.dose.amount));
  const groups = [lead, ...others].flatMap((feeding) => feeding.groups);
  return [{ dose: doseOf(typed.ok ? typed.value : null, doseUnit), doseUnit, groups }];
}

/** An amount is typed for the unit beside it, so that stays too, once a fertilizer has given it a meaning. */
export function typingAmount(amount: string, draft: FeedingDraft, state: GardenState): Partial<FeedingDraft> {
  return {
    amount,
    ...(chosenFertilizer(draft, state) && { doseUnit: splitByDose(draft, state)[0].doseUnit }),
  };
}

/** The dose of a new feeding, where it differs from what one of the pairs usually gets. */
export function changedDose(draft: FeedingDraft, state: GardenState): Dose | null {
  if (draft.savedDate !== null || !chosenFertilizer(draft, state)) return null;
  const [{ dose, groups }, ...others] = splitByDose(draft, state);
  if (dose.amount === null || groups.length === 0 || others.length > 0) return null;
  const usual = splitByDose({ ...draft, amount: null, doseUnit: {} }, state);
  return usual.some((feeding) => doseKey(feeding.dose) !== doseKey(dose)) ? dose : null;
}

export function feedingProblems(
  draft: FeedingDraft,
  state: GardenState,
  today: LocalDate,
): Problems<FeedingDraft> {
  const form = checkForm(feedingForm, draft);
  const hasFertilizer = chosenFertilizer(draft, state) !== undefined || draft.deletedFertilizerName !== null;
  // A feeding keeps its own date where travel west has put that in the future.
  const inFuture = draft.date > today && draft.date !== draft.savedDate;
  return {
    ...targetProblems(hasFertilizer, splitByDose(draft, state)[0].groups.length, state),
    ...(inFuture && { date: 'futureDate' }),
    ...(!form.ok && form.refusal),
  };
}
