// What an editor's feeding months would do to the due dates, before Save.
import { dueOn, timingOf, type PairRows } from '../rules/due-date';
import { rowsOf, type GardenState } from '../rules/garden-state';
import type { Group } from '../rules/model';
import { isInUse } from '../rules/schedule';
import { compareDates, type LocalDate } from '../time/dates';

interface MonthsPreview {
  /** The pairs whose due date would change, the earliest first. */
  moved: (PairRows & { dueDate: LocalDate })[];
  /** The pairs whose group and fertilizer would share no month. */
  unshared: PairRows[];
}

type WithMonths = Pick<Group, 'feedingMonths'>;

/** No month at all cannot be saved, so it has no outcome. */
export function haveNewMonths(edited: WithMonths, stored: WithMonths): boolean {
  return edited.feedingMonths?.length !== 0 && String(edited.feedingMonths) !== String(stored.feedingMonths);
}

/** `edit` gives a pair as it will be after Save, or null for one that the editor does not touch. */
export function previewMonths(
  state: GardenState,
  today: LocalDate,
  edit: (rows: PairRows) => PairRows | null,
): MonthsPreview {
  const preview: MonthsPreview = { moved: [], unshared: [] };
  for (const before of rowsOf(
    state,
    state.schedules.filter((schedule) => schedule.enabled && isInUse(schedule)),
  )) {
    const after = edit(before);
    if (after === null) continue;
    const timing = timingOf(after, state.settings);
    const dueDate = dueOn(timing, today)?.dueDate;
    if (timing.months?.length === 0) preview.unshared.push(after);
    if (dueDate && dueDate !== dueOn(timingOf(before, state.settings), today)?.dueDate) {
      preview.moved.push({ ...after, dueDate });
    }
  }
  preview.moved.sort((a, b) => compareDates(a.dueDate, b.dueDate));
  return preview;
}
