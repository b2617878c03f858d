import type { ReactElement } from 'react';

import { useOtherFeedings } from '@/hooks/queries';
import { useLocale } from '@/hooks/use-locale';
import { previewDue } from '@/lib/due';
import type { Fertilizer, LocalDate } from '@/lib/model';

import { Text } from '../ui/text';

interface Props {
  feedingId: string;
  fertilizer: Fertilizer;
  groupIds: string[];
  date: LocalDate;
}

/** What saving will do to the due date. */
export function NextDueNote({
  feedingId,
  fertilizer: { id, cycleDays },
  groupIds,
  date,
}: Props): ReactElement {
  const { t, showDate } = useLocale();
  const others = useOtherFeedings(id, feedingId);

  function describe(): string {
    if (cycleDays === null) return t('feeding.noCycle');
    const { earliest, varies, stopped } = previewDue(date, cycleDays, groupIds, others ?? []);
    const due = t(varies ? 'feeding.nextDueVaries' : 'feeding.nextDue', { date: showDate(earliest) });
    return stopped === 0 ? due : `${due} ${t('feeding.stopped', { count: stopped })}`;
  }

  return (
    <Text variant="strongDetail" testID="next-due">
      {describe()}
    </Text>
  );
}
