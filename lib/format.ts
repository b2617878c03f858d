import type { Measure } from './dose';
import type { Translate } from './i18n';
import type { Dose } from './model';
import { formatNumber } from './numbers';

/** Up to this many groups are named, or get a row each. More are counted. */
export const FEW_GROUPS = 3;

/** "ml per litre" */
export function formatMeasure(t: Translate, { unit, per }: Measure, amount = 1): string {
  // Rounded up for the plural: "0.5 cup", "1.5 cups".
  const units = t(`unit.${unit}`, { count: Math.ceil(amount) });
  return per === null ? units : `${units} ${t(`per.${per}`)}`;
}

/** "5 ml per litre", or nothing where there is no amount. */
export function formatDose(t: Translate, { amount, unit, per }: Dose): string {
  if (amount === null || unit === null) return formatNumber(amount);
  return `${formatNumber(amount)} ${formatMeasure(t, { unit, per }, amount)}`;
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
  return `${`${fertilizerName} ${formatDose(t, dose)}`.trim()}: ${who}`;
}

/** "Seaweed · 5 ml per litre" */
export function formatRoundTitle(
  t: Translate,
  { fertilizerName, dose }: { fertilizerName: string; dose: Dose },
): string {
  return joinFacts(fertilizerName, formatDose(t, dose));
}

export function joinFacts(...facts: (string | false | null)[]): string {
  return facts.filter(Boolean).join(' · ');
}
