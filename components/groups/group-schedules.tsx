import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useGardenState, useSteady } from '@/hooks/garden-state';
import { useToday } from '@/hooks/stores/now';
import { usePairControls } from '@/hooks/use-pair-controls';
import { useSheets } from '@/hooks/use-sheets';
import { isUrgent } from '@/lib/reminders/status';
import { listGroupPairs } from '@/lib/rules/group-summary';

import { StatusLine } from '../reminders/status-line';
import { Button } from '../ui/button';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { ScheduleRow } from './schedule-row';

export function GroupSchedules({ groupId }: { groupId: string }): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const controls = usePairControls();
  const today = useToday();
  const rows = useGardenState(useSteady((state) => listGroupPairs(state, groupId, today)));

  return (
    <Column>
      <Text role="heading" variant="heading">
        {t('group.schedule')}
      </Text>
      {rows.length === 0 && <Text tone="inkMuted">{t('group.noSchedule')}</Text>}
      {rows.some(({ due }) => due) && (
        <StatusLine
          shows={(status) =>
            status.state === 'next' ? status.mayHibernate : status.state === 'off' || isUrgent(status.state)
          }
        />
      )}
      {rows.map((row) => (
        <ScheduleRow
          key={row.fertilizer.id}
          row={row}
          controls={controls}
          onEdit={sheets.editSchedule}
          onMove={sheets.movePair}
        />
      ))}
      <Row wrap gap="none">
        <Button
          variant="link"
          icon="calendar-plus"
          label={t('next.plan')}
          onPress={() => sheets.plan({ groupIds: [groupId] })}
          testID="plan-feeding"
        />
      </Row>
    </Column>
  );
}
