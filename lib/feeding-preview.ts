import { latest } from './dates';
import type { OtherFeedings } from './db/history';
import { dueOn, timingOf } from './due-date';
import type { FeedingDraft } from './feeding-draft';
import { schedulesFor, type GardenState } from './garden-state';
import type { Fertilizer, Group, LocalDate } from './model';
import { chosenDateOf, withOwnDate } from './schedule';
import { chosenGroups } from './targets';

/** What saving the sheet would do to the chosen groups. */
interface FeedingPreview {
  /** Each once, the earliest first. */
  dueDates: LocalDate[];
  stopped: Group[];
  alreadyFed: Group[];
  answeredEarly: Group[];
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
  const dueDates = new Set<LocalDate>();
  const preview: Omit<FeedingPreview, 'dueDates'> = { stopped: [], alreadyFed: [], answeredEarly: [] };

  for (const group of chosenGroups(draft.groupIds, state.groups)) {
    const before = scheduleOf(group.id);
    const other = othersOf.get(group.id);
    const lastFedDate = latest(draft.date, (other ?? before).lastFedDate);
    const after = withOwnDate({ ...before, lastFedDate }, fertilizer);
    const fedThatDay = other
      ? other.countOnDate > 0
      : draft.savedDate === null && before.lastFedDate === draft.date;

    const due = dueOn(timingOf({ schedule: after, group, fertilizer }, state.settings), today);
    if (due) dueDates.add(due.dueDate);
    if (!after.enabled) preview.stopped.push(group);
    if (fedThatDay) preview.alreadyFed.push(group);
    if (chosenDateOf(after) === null && (chosenDateOf(before) ?? '') > today)
      preview.answeredEarly.push(group);
  }
  return { ...preview, dueDates: [...dueDates].sort() };
}
