import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/use-locale';
import type { GroupSchedule } from '@/lib/db/schedules';
import type { Group } from '@/lib/model';

import { Card } from '../ui/card';
import { Column, Row } from '../ui/layout';
import { Swatch } from '../ui/swatch';
import { Text } from '../ui/text';
import { ScheduleRow } from './schedule-row';

interface Props {
  group: Group;
  schedules: GroupSchedule[];
  hasHistory: boolean;
}

/** All of Group detail that comes above the history's rows. */
export function GroupHeader({ group, schedules, hasHistory }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <Column gap="gutter">
      <Card>
        <Column gap="none">
          <Row>
            <Swatch color={group.color} />
            <Text role="heading" variant="title" verbatim>
              {group.name}
            </Text>
          </Row>
          {group.plantCount !== null && (
            <Text tone="inkMuted">{t('count.plants', { count: group.plantCount })}</Text>
          )}
          {group.notes !== '' && <Text>{group.notes}</Text>}
        </Column>
      </Card>
      <Column>
        <Text role="heading" variant="heading">
          {t('group.schedule')}
        </Text>
        {schedules.length === 0 && <Text tone="inkMuted">{t('group.noSchedule')}</Text>}
        {schedules.map((schedule) => (
          <ScheduleRow key={schedule.fertilizerId} schedule={schedule} />
        ))}
      </Column>
      {hasHistory && (
        <Text role="heading" variant="heading">
          {t('group.history')}
        </Text>
      )}
    </Column>
  );
}
