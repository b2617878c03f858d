import type { Totals } from '../db/whole-tables';
import type { DateFormats } from '../text/format-dates';
import type { Translate } from '../text/i18n';
import type { Backup, BackupRefusal } from './format';

export function describeRefusal(t: Translate, refusal: BackupRefusal): string {
  if (refusal.reason === 'missingTable') return t('backup.refusal.missingTable', { table: refusal.table });
  if (refusal.reason !== 'badRow') return t(`backup.refusal.${refusal.reason}`);
  const { table, row, field } = refusal;
  const cause = t(`problem.${refusal.problem}`);
  return field === null
    ? t('backup.refusal.badRow', { table, row, cause })
    : t('backup.refusal.badField', { table, row, field, cause });
}

export function totalsOf({ groups, fertilizers, feedingEvents }: Backup): Totals {
  return {
    groups: groups.length,
    fertilizers: fertilizers.length,
    feedings: feedingEvents.length,
    latestFeeding: feedingEvents.reduce((last, { date }) => (date > last ? date : last), '') || null,
  };
}

export function describeTotals(t: Translate, dates: DateFormats, totals: Totals): string {
  const counts = [
    t('count.groups', { count: totals.groups }),
    t('count.fertilizers', { count: totals.fertilizers }),
    t('count.feedings', { count: totals.feedings }),
  ].join(', ');
  if (totals.latestFeeding === null) return counts;
  return t('backup.totalsWithLatest', { counts, date: dates.full(totals.latestFeeding) });
}
