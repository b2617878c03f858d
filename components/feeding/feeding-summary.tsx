import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import type { FedGroup, Feeding } from '@/lib/rules/model';
import { formatDose, formatPastName, joinFacts } from '@/lib/text/format';

import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { FedGroups } from './fed-groups';

interface Props {
  feeding: Feeding;
  /** The first line: its time, with the date where the screen does not give that. */
  when: string;
  groups?: FedGroup[];
}

export function FeedingSummary({ feeding, when, groups = [] }: Props): ReactElement {
  const { t } = useLocale();
  const fertilizer = formatPastName(t, feeding.fertilizerId, feeding.fertilizerName);
  return (
    <Column gap="none">
      <Text variant="label" tone="brand">
        {when}
      </Text>
      <Text variant="strong">{joinFacts(fertilizer, formatDose(t, feeding))}</Text>
      {groups.length > 0 && <FedGroups groups={groups} />}
      {feeding.note !== '' && (
        <Text variant="detail" tone="inkMuted">
          {feeding.note}
        </Text>
      )}
    </Column>
  );
}
