import type { Per, Unit } from './choices';
import type { Dose } from './model';

/** A unit and what it is per: "ml per litre". */
export interface DoseUnit {
  unit: Unit;
  per: Per | null;
}

export const DEFAULT_DOSE_UNIT: DoseUnit = { unit: 'ml', per: null };

export function doseOf(amount: number | null, { unit, per }: DoseUnit): Dose {
  return amount === null ? { amount, unit: null, per: null } : { amount, unit, per };
}

export function doseKey({ amount, unit, per }: Dose): string {
  return `${amount} ${unit} ${per}`;
}

export function isSameUnit(first: DoseUnit, second: DoseUnit): boolean {
  return first.unit === second.unit && first.per === second.per;
}
