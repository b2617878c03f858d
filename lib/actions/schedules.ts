// A pair's own cycle, dose, plan and switch.
import { addDays, latest } from '../dates';
import { revisePairs } from '../db/schedules';
import type { Replaced } from '../db/writer';
import { isSameMeasure, type Measure } from '../dose';
import { chosenFertilizer } from '../feeding-draft';
import { checkDate, checkForm, scheduleForm, type Problems, type ScheduleForm } from '../forms';
import type { Garden } from '../garden';
import { schedulesFor, type GardenState } from '../garden-state';
import type { Fertilizer, LocalDate, Pair, Schedule } from '../model';
import { accept, refuse, type Result } from '../result';
import { choiceOf, needsOf, type ScheduleChanges } from '../schedule';
import { chosenGroups, targetProblems, type Targets } from '../targets';

export interface PlanForm extends Targets {
  plannedOn: LocalDate | null;
}

/** Today or later, and after each pair's last feeding. */
export function earliestPlanDate(schedules: Schedule[], today: LocalDate): LocalDate {
  return addDays(latest(addDays(today, -1), ...schedules.map(({ lastFedDate }) => lastFedDate)), 1);
}

export function plannedSchedules({ fertilizerId, groupIds }: Targets, state: GardenState): Schedule[] {
  const scheduleOf = schedulesFor(state.schedules, fertilizerId ?? '');
  return chosenGroups(groupIds, state.groups).map(({ id }) => scheduleOf(id));
}

export function planFeeding(garden: Garden, form: PlanForm): Promise<Result<Replaced, Problems<PlanForm>>> {
  return garden.write(async (transaction) => {
    const { writer, state, moment } = transaction;
    const schedules = plannedSchedules(form, state);
    const date = checkDate(form.plannedOn, { min: earliestPlanDate(schedules, moment.today) });
    const problems = {
      ...targetProblems(chosenFertilizer(form, state) !== undefined, schedules.length, state),
      ...(!date.ok && { plannedOn: date.refusal }),
    };
    if (!date.ok || Object.keys(problems).length > 0) return refuse(problems);
    await revisePairs(transaction, schedules, (schedule, fertilizer) => ({
      ...choiceOf(date.value, schedule, fertilizer, moment.today),
      enabled: true,
    }));
    return accept(writer.replaced);
  });
}

export function measureIn({ dosageUnit, dosagePer }: ScheduleForm, fertilizer: Fertilizer): Measure {
  return dosageUnit ? { unit: dosageUnit, per: dosagePer } : needsOf(fertilizer).measure;
}

/** What the pair's editor changes, for its preview and for Save. */
export function checkScheduleForm(
  form: ScheduleForm,
  stored: Schedule,
  fertilizer: Fertilizer,
): Result<ScheduleChanges, Problems<ScheduleForm>> {
  const checked = checkForm(scheduleForm, form);
  if (!checked.ok) return checked;
  const { cycleDays, dosageAmount } = checked.value;

  const measure = measureIn(form, fertilizer);
  const untouched = [stored, undefined].some((own) =>
    isSameMeasure(measure, needsOf(fertilizer, own).measure),
  );
  if (dosageAmount === null && !untouched) return refuse({ dosageAmount: 'amountMissing' });

  // An own dose is stored whole, so that a new unit on the fertilizer cannot turn 2 ml into 2 kg.
  const own = dosageAmount === null ? null : measure;
  const dose = { dosageAmount, dosageUnit: own?.unit ?? null, dosagePer: own?.per ?? null };
  return accept({ ...dose, cycleDays });
}

export function saveSchedule(
  garden: Garden,
  form: ScheduleForm,
): Promise<Result<Replaced, Problems<ScheduleForm>>> {
  return garden.write(async (transaction) => {
    const { writer, state } = transaction;
    const fertilizer = chosenFertilizer(form, state);
    if (!fertilizer) return refuse({ fertilizerId: 'fertilizerMissing' });
    const stored = schedulesFor(state.schedules, fertilizer.id)(form.groupId);
    const changes = checkScheduleForm(form, stored, fertilizer);
    if (!changes.ok) return changes;
    await revisePairs(transaction, [stored], () => changes.value);
    return accept(writer.replaced);
  });
}

export function switchPairs(garden: Garden, pairs: Pair[], enabled: boolean): Promise<Replaced> {
  return garden.write(async (transaction) => {
    await revisePairs(transaction, pairs, () => ({ enabled }));
    return transaction.writer.replaced;
  });
}
