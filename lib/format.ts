import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';

import { toCalendarDate } from './dates';
import type { Translate } from './i18n';
import type { Fertilizer, Language, LocalDate, Unit } from './model';
import { formatNumber } from './numbers';

const LOCALES = { en: enUS, hi };

// Only plain tokens: date-fns writes `PPP` and `do` in Devanagari digits.
const PATTERNS = {
  full: 'd MMMM yyyy',
  month: 'MMMM yyyy',
  weekday: 'EEE',
};

export type DateStyle = keyof typeof PATTERNS;

export function formatDate(date: LocalDate, language: Language, style: DateStyle = 'full'): string {
  return format(toCalendarDate(date), PATTERNS[style], { locale: LOCALES[language] });
}

export function formatDose(t: Translate, amount: number | null, unit: Unit | null): string {
  if (amount === null) return '';
  if (unit === null) return formatNumber(amount);
  // Rounded up for the plural: "0.5 cup", "1.5 cups".
  return `${formatNumber(amount)} ${t(`unit.${unit}`, { count: Math.ceil(amount) })}`;
}

export function formatCycle(t: Translate, cycleDays: number | null): string {
  return cycleDays === null ? t('cycle.none') : t('cycle.every', { count: cycleDays });
}

/** "10 ml · every 14 days" */
export function formatDosage(t: Translate, fertilizer: Fertilizer): string {
  return joinFacts(
    formatDose(t, fertilizer.dosageAmount, fertilizer.dosageUnit),
    formatCycle(t, fertilizer.cycleDays),
  );
}

/** A name in history, marked when its record is gone. */
export function formatPastName(t: Translate, id: string | null, name: string): string {
  return id === null ? t('common.deletedName', { name }) : name;
}

export function joinFacts(...facts: string[]): string {
  return facts.filter((fact) => fact !== '').join(' · ');
}
