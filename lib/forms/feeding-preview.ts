import type { OtherFeedings } from '../db/history';
import { dueOn, isPaused, isResting, timingOf } from '../rules/due-date';
import { schedulesFor, type GardenState } from '../rules/garden-state';
import type { Fertilizer, Group } from '../rules/model';
import { chosenDateOf, withOwnDate } from '../rules/schedule';
import { latest, type LocalDate } from '../time/dates';
import type { FeedingDraft } from './feeding-draft';
import { chosenGroups } from './targets';

/** The ways in which a group can be out of the round of feedings. */
export const RESTS = ['paused', 'stopped', 'resting'] as const;

/** What saving the sheet would do to the chosen groups. */
interface FeedingPreview extends Record<(typeof RESTS)[number] | 'alreadyFed' | 'answeredEarly', Group[]> {
  /** Each once, the earliest first. */
  dueDates: LocalDate[];
  /** Why a group that is not stopped would have no due date. */
  undated: 'noCycle' | 'noSharedMonth' | null;
}

/** Until `others` has been read, the schedules stand in for it. They are right for a new feeding of today. */
export function previewFeeding(
  draft: FeedingDraft,
  fertilizer: Fertilizer,
  state: GardenState,
  today: LocalDate,
  others?: OtherFeedings[],
): FeedingPreview {
  const scheduleOf = schedulesFor(state.schedules, fertilizer.id);
  const othersOf = new Map(others?.map((other) => [other.groupId, other]));
  const preview: FeedingPreview = {
    dueDates: [],
    undated: null,
    paused: [],
    stopped: [],
    resting: [],
    alreadyFed: [],
    answeredEarly: [],
  };

  for (const group of chosenGroups(draft.groupIds, state.groups)) {
    const before = scheduleOf(group.id);
    const other = othersOf.get(group.id);
    const after = withOwnDate(
      { ...before, lastFedDate: latest(draft.date, (other ?? before).lastFedDate) },
      fertilizer,
    );
    const timing = timingOf({ schedule: after, group, fertilizer }, state.settings);
    const due = dueOn(timing, today);
    const fedThatDay = other
      ? other.countOnDate > 0
      : draft.savedDate === null && before.lastFedDate === draft.date;

    if (after.enabled && due) preview.dueDates.push(due.dueDate);
    if (after.enabled && !due) preview.undated = timing.cycleDays === null ? 'noCycle' : 'noSharedMonth';
    if (isPaused(group.pausedUntil, today)) preview.paused.push(group);
    else if (!after.enabled) preview.stopped.push(group);
    else if (isResting(timing.months, draft.date)) preview.resting.push(group);
    if (fedThatDay) preview.alreadyFed.push(group);
    if (chosenDateOf(after) === null && (chosenDateOf(before) ?? '') > today)
      preview.answeredEarly.push(group);
  }
  return { ...preview, dueDates: [...new Set(preview.dueDates)].sort() };
}
