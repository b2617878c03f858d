import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { joinFacts } from '@/lib/format';
import type { GroupSummary } from '@/lib/garden-state';

import { DueDate } from '../due-date';
import { Card } from '../ui/card';
import { Row } from '../ui/layout';
import { Swatch } from '../ui/swatch';
import { Text } from '../ui/text';

interface Props {
  group: GroupSummary;
  onOpen: (id: string) => void;
}

export function GroupRow({ group, onOpen }: Props): ReactElement {
  const { t, dates } = useLocale();
  const { plantCount, lastFedDate, next } = group;
  return (
    <Card variant="row" onPress={() => onOpen(group.id)} testID="group-row">
      <Row>
        <Swatch color={group.color} />
        <Text variant="heading" verbatim>
          {group.name}
        </Text>
      </Row>
      <Text variant="detail" tone="inkMuted">
        {joinFacts(
          plantCount === null ? '' : t('count.plants', { count: plantCount }),
          lastFedDate === null ? t('group.neverFed') : t('group.lastFed', { date: dates.short(lastFedDate) }),
        )}
      </Text>
      {next && <DueDate labelled nextDueDate={next.nextDueDate} />}
    </Card>
  );
}
