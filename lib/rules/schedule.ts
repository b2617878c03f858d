// The rules of one pair: its cycle and dose, and its own date. Writes, imports and previews all use these.
import { addDays, earliest, FIRST_DATE, isRealDate, latest, type LocalDate } from '../time/dates';
import { doseOf, type DoseUnit } from './dose';
import type { Dose, Fertilizer, Pair, Schedule } from './model';

export type ScheduleChanges = Partial<Omit<Schedule, keyof Pair | 'nextDueDate' | 'notificationId'>>;

type Choice = Pick<Schedule, 'plannedOn' | 'plannedAfter'>;

export const NO_CHOICE: Choice = { plannedOn: null, plannedAfter: null };

/** How long before an early or a first feeding another one makes it needless. */
const NEEDLESS_WITHIN_DAYS = 7;

export interface Needs {
  cycleDays: number | null;
  dose: Dose;
  /** The dose's unit and "per", which a field needs even where there is no amount. */
  doseUnit: DoseUnit;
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
    plannedAfter: null,
    lastFedDate: null,
    nextDueDate: null,
    notificationId: null,
  };
}

/** The pair's own cycle and dose, or else its fertilizer's. */
export function needsOf(fertilizer: Fertilizer, own?: Schedule): Needs {
  const ownAmount = own?.dosageAmount ?? null;
  const doseUnit =
    own?.dosageUnit && ownAmount !== null
      ? { unit: own.dosageUnit, per: own.dosagePer }
      : { unit: fertilizer.dosageUnit, per: fertilizer.dosagePer };
  return {
    cycleDays: own?.cycleDays ?? fertilizer.cycleDays,
    dose: doseOf(ownAmount ?? fertilizer.dosageAmount, doseUnit),
    doseUnit,
  };
}

/** An own dose is stored whole, so that a new unit on the fertilizer cannot turn 2 ml into 2 kg. */
export function ownDose({ amount, unit, per }: Dose): ScheduleChanges {
  return { dosageAmount: amount, dosageUnit: unit, dosagePer: per };
}

function dateByCycle(schedule: Schedule, fertilizer: Fertilizer): LocalDate | null {
  const cycleDays = schedule.cycleDays ?? fertilizer.cycleDays;
  if (schedule.lastFedDate === null || cycleDays === null) return null;
  const date = addDays(schedule.lastFedDate, cycleDays);
  // Past the year 9999 there is no real date.
  return isRealDate(date) ? date : null;
}

/** The chosen date, until a feeding answers it. No feeding clears it, so deleting that feeding brings it back. */
export function chosenDateOf({ plannedOn, plannedAfter, lastFedDate }: Schedule): LocalDate | null {
  if (plannedOn === null || lastFedDate === null) return plannedOn;
  return lastFedDate < plannedOn && lastFedDate <= (plannedAfter ?? '') ? plannedOn : null;
}

/** Any feeding from today on answers the choice, and so does a forgotten one that makes it needless. */
export function choiceOf(
  date: LocalDate,
  schedule: Schedule,
  fertilizer: Fertilizer,
  today: LocalDate,
): Choice {
  const byCycle = dateByCycle(schedule, fertilizer);
  const cycleDays = byCycle !== null && date >= byCycle ? needsOf(fertilizer, schedule).cycleDays : null;
  const tooLongBefore = earliest(addDays(today, -1), addDays(date, -(cycleDays ?? NEEDLESS_WITHIN_DAYS)));
  return { plannedOn: date, plannedAfter: latest(FIRST_DATE, schedule.lastFedDate, tooLongBefore) };
}

/** A date that was stored without `plannedAfter` counts as chosen today, unless it has been fed already. */
export function completedChoice(schedule: Schedule, fertilizer: Fertilizer, today: LocalDate): Choice {
  const { plannedOn, plannedAfter, lastFedDate } = schedule;
  if (plannedOn === null) return NO_CHOICE;
  if (plannedAfter !== null) return { plannedOn, plannedAfter };
  return plannedOn > (lastFedDate ?? '') ? choiceOf(plannedOn, schedule, fertilizer, today) : NO_CHOICE;
}

/** The pair's own date is its chosen date, or else one cycle after its last feeding. */
export function withOwnDate(schedule: Schedule, fertilizer: Fertilizer): Schedule {
  return { ...schedule, nextDueDate: chosenDateOf(schedule) ?? dateByCycle(schedule, fertilizer) };
}

/** A row outlives its last feeding, but is then shown only if the grower has set something on it. */
export function isInUse({ lastFedDate, plannedOn, cycleDays, dosageAmount }: Schedule): boolean {
  return (lastFedDate ?? plannedOn ?? cycleDays ?? dosageAmount) !== null;
}
