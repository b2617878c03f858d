// The rules of one pair: its cycle and dose, and when it is due. Writes, imports and previews all use these.
import { addDays, isRealDate } from './dates';
import { doseOf, type Measure } from './dose';
import type { Dose, Fertilizer, Pair, Schedule } from './model';

export type ScheduleChanges = Partial<Omit<Schedule, keyof Pair | 'nextDueDate' | 'notificationId'>>;

export interface Needs {
  cycleDays: number | null;
  dose: Dose;
  /** The dose's measure, which a field needs even where there is no amount. */
  measure: Measure;
}

/** No id holds a NUL, so no two pairs share a key. */
export function pairKey({ groupId, fertilizerId }: Pair): string {
  return `${groupId}\0${fertilizerId}`;
}

export function blankSchedule({ groupId, fertilizerId }: Pair): Schedule {
  return {
    groupId,
    fertilizerId,
    enabled: true,
    cycleDays: null,
    dosageAmount: null,
    dosageUnit: null,
    dosagePer: null,
    plannedOn: null,
    remindOn: null,
    lastFedDate: null,
    nextDueDate: null,
    notificationId: null,
  };
}

/** The pair's own cycle and dose, or else its fertilizer's. */
export function needsOf(fertilizer: Fertilizer, own?: Schedule): Needs {
  const ownAmount = own?.dosageAmount ?? null;
  const measure =
    own?.dosageUnit && ownAmount !== null
      ? { unit: own.dosageUnit, per: own.dosagePer }
      : { unit: fertilizer.dosageUnit, per: fertilizer.dosagePer };
  return {
    cycleDays: own?.cycleDays ?? fertilizer.cycleDays,
    dose: doseOf(ownAmount ?? fertilizer.dosageAmount, measure),
    measure,
  };
}

/** The due date is the plan, or else one cycle after the last feeding. A feeding on or after a plan ends it. */
export function withDueDate(schedule: Schedule, fertilizer: Fertilizer): Schedule {
  const { lastFedDate } = schedule;
  const { cycleDays } = needsOf(fertilizer, schedule);
  const plannedOn = (schedule.plannedOn ?? '') > (lastFedDate ?? '') ? schedule.plannedOn : null;
  const byCycle = lastFedDate === null || cycleDays === null ? '' : addDays(lastFedDate, cycleDays);
  // Past the year 9999 there is no real date either.
  return { ...schedule, plannedOn, nextDueDate: plannedOn ?? (isRealDate(byCycle) ? byCycle : null) };
}

/** Putting off lasts until the pair's last fed date, own cycle or plan changes. */
export function reviseSchedule(before: Schedule, changes: ScheduleChanges, fertilizer: Fertilizer): Schedule {
  const after = withDueDate({ ...before, ...changes }, fertilizer);
  const moved = (['lastFedDate', 'cycleDays', 'plannedOn'] as const).some(
    (field) => after[field] !== before[field],
  );
  return moved ? { ...after, remindOn: null } : after;
}

/** A row outlives its last feeding to keep the grower's choices, but is then shown only if it has a plan. */
export function isInUse({ lastFedDate, plannedOn }: Schedule): boolean {
  return lastFedDate !== null || plannedOn !== null;
}
