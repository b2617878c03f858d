import * as v from 'valibot';

import * as fields from './field-rules';
import type { Fertilizer, Group } from './model';
import { formatNumber, parseTypedNumber } from './numbers';
import { accept, refuse, type Result } from './result';

export type Problems<Form> = Partial<Record<keyof Form, fields.Problem>>;

/** A number field that may be left blank. */
function typedNumber(rule: v.GenericSchema<number>): v.GenericSchema<string, number | null> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const parsed = parseTypedNumber(dataset.value);
      if (parsed.ok) return parsed.value;
      addIssue({ message: fields.problem(parsed.refusal) });
      return NEVER;
    }),
    v.nullable(rule),
  );
}

export const groupForm = v.object({
  id: fields.id,
  name: fields.name,
  color: fields.color,
  plantCount: typedNumber(fields.plantCount),
  notes: fields.note,
});

export const fertilizerForm = v.object({
  id: fields.id,
  name: fields.name,
  type: fields.fertilizerType,
  dosageAmount: typedNumber(fields.amount),
  dosageUnit: fields.unit,
  cycleDays: typedNumber(fields.cycleDays),
  photoUri: v.nullable(fields.id),
  notes: fields.text,
});

export const feedingForm = v.object({
  amount: typedNumber(fields.amount),
  unit: fields.unit,
  date: fields.date,
  time: fields.time,
  note: fields.note,
});

export type GroupForm = v.InferInput<typeof groupForm>;
export type FertilizerForm = v.InferInput<typeof fertilizerForm>;
export type FeedingForm = v.InferInput<typeof feedingForm>;

export function toGroupForm(group: Group): GroupForm {
  return { ...group, plantCount: formatNumber(group.plantCount) };
}

export function toFertilizerForm(fertilizer: Fertilizer): FertilizerForm {
  const { dosageAmount, cycleDays } = fertilizer;
  return { ...fertilizer, dosageAmount: formatNumber(dosageAmount), cycleDays: formatNumber(cycleDays) };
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
