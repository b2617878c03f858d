// A pair's own cycle, dose and switch.
import { revisePairs } from '../db/schedules';
import type { Replaced } from '../db/writer';
import { chosenFertilizer } from '../forms/feeding-draft';
import { checkForm, scheduleForm, type Problems, type ScheduleForm } from '../forms/forms';
import type { Garden } from '../garden';
import { accept, refuse, type Result } from '../result';
import { doseOf, isSameUnit, type DoseUnit } from '../rules/dose';
import { dueOn, timingOf } from '../rules/due-date';
import { schedulesFor, type GardenState } from '../rules/garden-state';
import type { Fertilizer, Pair } from '../rules/model';
import { choiceOf, needsOf, ownDose, type ScheduleChanges } from '../rules/schedule';
import { addDays } from '../time/dates';

export function doseUnitIn({ dosageUnit, dosagePer }: ScheduleForm, fertilizer: Fertilizer): DoseUnit {
  return dosageUnit ? { unit: dosageUnit, per: dosagePer } : needsOf(fertilizer).doseUnit;
}

/** What the pair's editor changes, for its preview and for Save. */
export function checkScheduleForm(
  form: ScheduleForm,
  state: GardenState,
): Result<ScheduleChanges, Problems<ScheduleForm>> {
  const fertilizer = chosenFertilizer(form, state);
  if (!fertilizer) return refuse({ fertilizerId: 'fertilizerMissing' });
  const stored = schedulesFor(state.schedules, fertilizer.id)(form.groupId);
  const checked = checkForm(scheduleForm, form);
  if (!checked.ok) return checked;
  const { cycleDays, dosageAmount } = checked.value;

  const doseUnit = doseUnitIn(form, fertilizer);
  const untouched = [stored, undefined].some((own) =>
    isSameUnit(doseUnit, needsOf(fertilizer, own).doseUnit),
  );
  if (dosageAmount === null && !untouched) return refuse({ dosageAmount: 'amountMissing' });

  return accept({ ...ownDose(doseOf(dosageAmount, doseUnit)), cycleDays });
}

export function saveSchedule(
  garden: Garden,
  form: ScheduleForm,
): Promise<Result<Replaced, Problems<ScheduleForm>>> {
  return garden.write(async (transaction) => {
    const { writer, state } = transaction;
    const changes = checkScheduleForm(form, state);
    if (!changes.ok) return changes;
    await revisePairs(transaction, [form], () => changes.value);
    return accept(writer.replaced);
  });
}

/** A pair that would come back overdue is given the day of the next reminder, so that it gets one. */
export function switchPairs(garden: Garden, pairs: Pair[], enabled: boolean): Promise<Replaced> {
  return garden.write(async (transaction) => {
    const { settings } = transaction.state;
    const { today, time } = transaction.moment;
    const nextReminder = time < settings.reminderTime ? today : addDays(today, 1);
    await revisePairs(transaction, pairs, (schedule, fertilizer, group) => {
      const due =
        enabled && !schedule.enabled && dueOn(timingOf({ schedule, fertilizer, group }, settings), today);
      const overdue = due && due.dueDate < today;
      return { enabled, ...(overdue && choiceOf(nextReminder, schedule, fertilizer, today)) };
    });
    return transaction.writer.replaced;
  });
}
