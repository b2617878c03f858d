import type { Problem } from '../forms/field-rules';
import type { DateRange } from '../forms/forms';
import type { DoseUnit } from '../rules/dose';
import type { Dose } from '../rules/model';
import { daysBetween, type LocalDate } from '../time/dates';
import type { DateFormats } from './format-dates';
import type { Translate } from './i18n';
import { formatNumber } from './numbers';

/** Up to this many groups are named, or get a row each. More are counted. */
export const FEW_GROUPS = 3;

/** "ml per litre" */
export function formatDoseUnit(t: Translate, { unit, per }: DoseUnit, amount = 1): string {
  // Rounded up for the plural: "0.5 cup", "1.5 cups".
  const units = t(`unit.${unit}`, { count: Math.ceil(amount) });
  return per === null ? units : `${units} ${t(`per.${per}`)}`;
}

/** "5 ml per litre", or nothing where there is no amount. */
export function formatDose(t: Translate, { amount, unit, per }: Dose): string {
  if (amount === null || unit === null) return formatNumber(amount);
  return `${formatNumber(amount)} ${formatDoseUnit(t, { unit, per }, amount)}`;
}

export function formatCycle(t: Translate, cycleDays: number | null): string {
  return cycleDays === null ? t('cycle.none') : t('cycle.every', { count: cycleDays });
}

/** A name in history, marked when its record is gone. */
export function formatPastName(t: Translate, id: string | null, name: string): string {
  return id === null ? t('common.deletedName', { name }) : name;
}

/** "Bed 1, Bed 2, +18 more" */
export function nameFirst<Item>(
  t: Translate,
  items: Item[],
  nameOf: (item: Item) => string,
  limit = FEW_GROUPS,
): string {
  const named = items.slice(0, limit).map(nameOf);
  const rest = items.length - named.length;
  return (rest > 0 ? [...named, t('common.andMore', { rest })] : named).join(', ');
}

export function nameGroups(t: Translate, groups: { groupName: string }[], limit?: number): string {
  return nameFirst(t, groups, ({ groupName }) => groupName, limit);
}

/** "Seaweed 5 ml per litre: Roses, Tulsi", or "NPK 200 g: 28 groups" */
export function formatMix(
  t: Translate,
  fertilizerName: string,
  dose: Dose,
  groups: { groupName: string }[],
): string {
  const who =
    groups.length > FEW_GROUPS ? t('count.groups', { count: groups.length }) : nameGroups(t, groups);
  const amount = formatDose(t, dose);
  if (amount === '') return `${fertilizerName}: ${who}`;
  // "NPK 19 3 g" would read as one number.
  return `${fertilizerName} ${/[\d०-९]$/.test(fertilizerName) ? `(${amount})` : amount}: ${who}`;
}

/** "Seaweed · 5 ml per litre" */
export function formatRoundTitle(
  t: Translate,
  { fertilizerName, dose }: { fertilizerName: string; dose: Dose },
): string {
  return joinFacts(fertilizerName, formatDose(t, dose));
}

/** "2 days late", "Due today" or "Next due Tue 24 Mar" */
export function formatDueDate(
  t: Translate,
  dates: DateFormats,
  dueDate: LocalDate,
  today: LocalDate,
): string {
  if (dueDate < today) return t('due.late', { count: daysBetween(dueDate, today) });
  return dueDate === today ? t('due.due') : t('group.nextDue', { date: dates.withWeekday(dueDate) });
}

/** "Next due Tue 24 Mar.", of pairs whose due dates come earliest first. Empty where none has one. */
export function formatNextDue(t: Translate, dates: DateFormats, [first, second]: LocalDate[]): string {
  return first
    ? t(second ? 'feeding.nextDueVaries' : 'feeding.nextDue', { date: dates.withWeekday(first) })
    : '';
}

/** A refusal that names the nearest date that would do. */
export function formatDateProblem(
  t: Translate,
  dates: DateFormats,
  problem: Problem,
  { min, max }: DateRange,
): string {
  return t(`problem.${problem}`, { min: dates.full(min), max: dates.full(max) });
}

export function joinFacts(...facts: (string | false | null)[]): string {
  return facts.filter(Boolean).join(' · ');
}
