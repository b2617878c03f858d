import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useWholeState } from '@/hooks/garden-state';
import { useToday } from '@/hooks/stores/now';
import { previewMonths } from '@/lib/forms/months-preview';
import type { PairRows } from '@/lib/rules/due-date';
import { nameFirst } from '@/lib/text/format';

import { Text } from '../ui/text';

interface Props {
  /** Gives a pair as it will be after Save, or null for one that the editor does not touch. */
  edit: (rows: PairRows) => PairRows | null;
  /** The side of a pair that tells the editor's pairs apart. */
  naming: 'group' | 'fertilizer';
}

/** Says beside Save what the feeding months do to the due dates. */
export function MonthsOutcome({ edit, naming }: Props): ReactElement {
  const { t, dates } = useLocale();
  const {
    moved: [first, ...others],
    unshared,
  } = previewMonths(useWholeState(), useToday(), edit);
  const nameOf = (rows: PairRows): string => rows[naming].name;
  return (
    <>
      {unshared.length > 0 && (
        <Text variant="strongDetail" tone="ring">
          {t('months.unshared', { names: nameFirst(t, unshared, nameOf) })}
        </Text>
      )}
      {(first || unshared.length === 0) && (
        <Text variant="strongDetail" testID="next-due">
          {first
            ? t('months.moves', { name: nameOf(first), date: dates.short(first.dueDate) })
            : t('months.movesNothing')}
          {others.length > 0 && ` ${t('months.othersMove', { count: others.length })}`}
        </Text>
      )}
    </>
  );
}
