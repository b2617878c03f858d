import { writeSettings } from '../db/settings';
import { stamped, type Replaced } from '../db/writer';
import type { Problem } from '../forms/field-rules';
import { checkDate, type DateRange } from '../forms/forms';
import type { Garden, Transaction } from '../garden';
import { accept, type Result } from '../result';
import { isPaused } from '../rules/due-date';
import { timestamp } from '../time/clock';
import { addDays, yearAfter, type LocalDate } from '../time/dates';

/** The whole garden, or some groups by their ids. */
export type PauseTarget = 'garden' | string[];

export function pauseRange(today: LocalDate): DateRange {
  return { min: addDays(today, 1), max: yearAfter(today) };
}

async function writePause(
  { writer, state, moment }: Transaction,
  target: PauseTarget,
  endOf: (pausedUntil: LocalDate | null) => LocalDate | null,
): Promise<Replaced> {
  if (target === 'garden') await writeSettings(writer, { pausedUntil: endOf(state.settings.pausedUntil) });
  else {
    await writer.revise(
      'groups',
      target.map((id) => ({ id })),
      (groups) =>
        groups.map((group) =>
          stamped({ ...group, pausedUntil: endOf(group.pausedUntil) }, group, timestamp(moment)),
        ),
    );
  }
  return writer.replaced;
}

export function pause(
  garden: Garden,
  target: PauseTarget,
  until: LocalDate,
): Promise<Result<Replaced, Problem>> {
  return garden.write(async (transaction) => {
    const checked = checkDate(until, pauseRange(transaction.moment.today));
    return checked.ok ? accept(await writePause(transaction, target, () => until)) : checked;
  });
}

/** The pause ends today and stays stored, so that the rest never counts as lateness. */
export function resume(garden: Garden, target: PauseTarget): Promise<Replaced> {
  return garden.write((transaction) => {
    const { today } = transaction.moment;
    return writePause(transaction, target, (until) => (isPaused(until, today) ? today : until));
  });
}
