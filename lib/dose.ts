import type { Dose, Per, Unit } from './model';

/** A unit and what it is per: "ml per litre". */
export interface Measure {
  unit: Unit;
  per: Per | null;
}

export const DEFAULT_MEASURE: Measure = { unit: 'ml', per: null };

export function doseOf(amount: number | null, { unit, per }: Measure): Dose {
  return amount === null ? { amount, unit: null, per: null } : { amount, unit, per };
}

export function doseKey({ amount, unit, per }: Dose): string {
  return `${amount} ${unit} ${per}`;
}

export function isSameMeasure(first: Measure, second: Measure): boolean {
  return first.unit === second.unit && first.per === second.per;
}
