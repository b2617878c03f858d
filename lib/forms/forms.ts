import * as v from 'valibot';

import { accept, refuse, type Result } from '../result';
import type { Fertilizer, Group, Schedule } from '../rules/model';
import { formatNumber, parseTypedNumber } from '../text/numbers';
import type { LocalDate } from '../time/dates';
import * as fields from './field-rules';

export type Problems<Form> = Partial<Record<keyof Form, fields.Problem>>;

export interface DateRange {
  min: LocalDate;
  max: LocalDate;
}

/** A number field that may be left blank. */
function typedNumber(
  rule: v.GenericSchema<number>,
  kind: 'whole' | 'decimal',
): v.GenericSchema<string, number | null> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const parsed = parseTypedNumber(dataset.value);
      if (parsed.ok) return parsed.value;
      // "Write 1000 or 1.5" would be bad advice in a field of whole numbers.
      const noComma = kind === 'whole' && parsed.refusal === 'ambiguousComma';
      addIssue({ message: fields.problem(noComma ? 'commaInWhole' : parsed.refusal) });
      return NEVER;
    }),
    v.nullable(rule),
  );
}

const typedAmount = typedNumber(fields.amount, 'decimal');
const typedCycle = typedNumber(fields.cycleDays, 'whole');

export const groupForm = v.object({
  id: fields.id,
  name: fields.name,
  color: fields.color,
  plantCount: typedNumber(fields.plantCount, 'whole'),
  feedingMonths: v.nullable(fields.months),
  notes: fields.note,
});

export const fertilizerForm = v.object({
  id: fields.id,
  name: fields.name,
  type: fields.fertilizerType,
  dosageAmount: typedAmount,
  dosageUnit: fields.unit,
  dosagePer: v.nullable(fields.per),
  cycleDays: typedCycle,
  feedingMonths: v.nullable(fields.months),
  photoUri: v.nullable(fields.id),
  notes: fields.text,
});

export const scheduleForm = v.object({
  groupId: fields.id,
  fertilizerId: fields.id,
  cycleDays: typedCycle,
  dosageAmount: typedAmount,
  /** Null follows the fertilizer's unit and "per". */
  dosageUnit: v.nullable(fields.unit),
  dosagePer: v.nullable(fields.per),
});

export const feedingForm = v.object({
  /** Null while untouched, which gives each group its pair's amount. */
  amount: v.nullable(typedAmount),
  date: fields.date,
  time: fields.time,
  note: fields.note,
});

export type GroupForm = v.InferInput<typeof groupForm>;
export type FertilizerForm = v.InferInput<typeof fertilizerForm>;
export type ScheduleForm = v.InferInput<typeof scheduleForm>;
export type FeedingForm = v.InferInput<typeof feedingForm>;

export function toGroupForm(group: Group): GroupForm {
  return { ...group, plantCount: formatNumber(group.plantCount) };
}

function typedNeeds({
  dosageAmount,
  cycleDays,
}: Fertilizer | Schedule): Record<'dosageAmount' | 'cycleDays', string> {
  return { dosageAmount: formatNumber(dosageAmount), cycleDays: formatNumber(cycleDays) };
}

export function toFertilizerForm(fertilizer: Fertilizer): FertilizerForm {
  return { ...fertilizer, ...typedNeeds(fertilizer) };
}

export function toScheduleForm(schedule: Schedule): ScheduleForm {
  return { ...schedule, ...typedNeeds(schedule) };
}

/** Gives the clean values, or the first problem of each field. */
export function checkForm<Form, Values>(
  schema: v.GenericSchema<Form, Values>,
  form: Form,
): Result<Values, Problems<Form>> {
  const checked = v.safeParse(schema, form, { abortPipeEarly: true });
  if (checked.success) return accept(checked.output);
  return refuse(
    Object.fromEntries(checked.issues.map((issue) => [v.getDotPath(issue), fields.problemOf(issue)])),
  );
}

/** Checked again at Save, because a browser lets any date be typed, and midnight may have passed. */
export function checkDate(
  date: LocalDate | null,
  { min, max }: DateRange,
): Result<LocalDate, fields.Problem> {
  if (date === null) return refuse('dateMissing');
  if (date < min) return refuse('tooEarly');
  return date > max ? refuse('tooLate') : accept(date);
}
