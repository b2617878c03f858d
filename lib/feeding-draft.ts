import type { Moment } from './clock';
import { latest } from './dates';
import type { FeedingForm } from './forms';
import type { FeedingWithGroups, Fertilizer, LocalDate } from './model';
import { formatNumber } from './numbers';

/** What the Log Feeding sheet holds. */
export interface FeedingDraft extends FeedingForm {
  /** Fixed when the sheet opens, so that saving twice writes one feeding. */
  id: string;
  /** The date of the feeding under edit, or null for a new one. */
  savedDate: LocalDate | null;
  /** Null while none is chosen, and while the deleted one is. */
  fertilizerId: string | null;
  deletedFertilizerName: string | null;
  /** "all" stands for the groups that exist at the time of saving. */
  groupIds: string[] | 'all';
  deletedGroups: { name: string; selected: boolean }[];
}

export interface FeedingPrefill {
  fertilizerId?: string;
  groupIds?: string[];
  date?: LocalDate;
}

export function draftForNewFeeding(
  id: string,
  moment: Moment,
  fertilizers: Fertilizer[],
  prefill: FeedingPrefill = {},
): FeedingDraft {
  const draft: FeedingDraft = {
    id,
    savedDate: null,
    fertilizerId: null,
    deletedFertilizerName: null,
    groupIds: prefill.groupIds ?? [],
    deletedGroups: [],
    amount: '',
    unit: 'ml',
    date: prefill.date ?? moment.today,
    time: moment.time,
    note: '',
  };
  const fertilizer =
    fertilizers.length === 1
      ? fertilizers[0]
      : fertilizers.find((known) => known.id === prefill.fertilizerId);
  return fertilizer ? withFertilizer(draft, fertilizer) : draft;
}

export function draftForEdit(feeding: FeedingWithGroups): FeedingDraft {
  return {
    id: feeding.id,
    savedDate: feeding.date,
    fertilizerId: feeding.fertilizerId,
    deletedFertilizerName: feeding.fertilizerId === null ? feeding.fertilizerName : null,
    groupIds: feeding.groups.flatMap(({ groupId }) => groupId ?? []),
    deletedGroups: feeding.groups
      .filter(({ groupId }) => groupId === null)
      .map(({ groupName }) => ({ name: groupName, selected: true })),
    amount: formatNumber(feeding.amount),
    unit: feeding.unit ?? 'ml',
    date: feeding.date,
    time: feeding.time,
    note: feeding.note,
  };
}

/** Choosing a fertilizer fills in its dose, unless an amount was typed before any was chosen. */
export function withFertilizer(draft: FeedingDraft, fertilizer: Fertilizer): FeedingDraft {
  if (draft.fertilizerId === fertilizer.id) return draft;
  const chosen = { ...draft, fertilizerId: fertilizer.id };
  if (draft.savedDate === null && draft.fertilizerId === null && draft.amount !== '') return chosen;
  return { ...chosen, amount: formatNumber(fertilizer.dosageAmount), unit: fertilizer.dosageUnit };
}

export function selectedGroups<Item extends { id: string }>(draft: FeedingDraft, groups: Item[]): Item[] {
  if (draft.groupIds === 'all') return groups;
  const ids = new Set(draft.groupIds);
  return groups.filter(({ id }) => ids.has(id));
}

/** Today, or the feeding's own date where travel west has put that in the future. */
export function lastAllowedDate(draft: FeedingDraft, today: LocalDate): LocalDate {
  return latest(today, draft.savedDate);
}

/** Tapping a group while "All groups" is on leaves all the others selected. */
export function withGroupToggled(draft: FeedingDraft, id: string, groups: { id: string }[]): FeedingDraft {
  const ids = selectedGroups(draft, groups).map((group) => group.id);
  return { ...draft, groupIds: ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id] };
}

export function withDeletedGroupToggled(draft: FeedingDraft, index: number): FeedingDraft {
  const deletedGroups = draft.deletedGroups.map((group, position) =>
    position === index ? { ...group, selected: !group.selected } : group,
  );
  return { ...draft, deletedGroups };
}
