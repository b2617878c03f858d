import type { ReactElement } from 'react';

import { useGardenState } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import { usePairControls } from '@/hooks/use-pair-controls';
import { useSheets } from '@/hooks/use-sheets';
import { listGroupSchedules } from '@/lib/garden-state';
import { isUrgent } from '@/lib/reminders/status';

import { StatusLine } from '../reminders/status-line';
import { Button } from '../ui/button';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { ScheduleRow } from './schedule-row';

export function GroupSchedules({ groupId }: { groupId: string }): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const controls = usePairControls();
  const state = useGardenState();
  const rows = listGroupSchedules(state, groupId);
  const duePairs = state.duePairs.filter((pair) => pair.groupId === groupId);

  return (
    <Column>
      <Text role="heading" variant="heading">
        {t('group.schedule')}
      </Text>
      {rows.length === 0 && <Text tone="inkMuted">{t('group.noSchedule')}</Text>}
      {duePairs.length > 0 && (
        <StatusLine shows={(status) => status === 'off' || status === 'paused' || isUrgent(status)} />
      )}
      {rows.map((row) => (
        <ScheduleRow key={row.fertilizer.id} row={row} controls={controls} onEdit={sheets.editSchedule} />
      ))}
      <Row wrap gap="none">
        <Button
          variant="link"
          icon="calendar-plus"
          label={t('plan.title')}
          onPress={() => sheets.plan({ groupIds: [groupId] })}
          testID="plan-feeding"
        />
        {duePairs.length > 0 && (
          <Button
            variant="link"
            icon="bell-sleep-outline"
            label={t('group.putOff')}
            onPress={() => sheets.putOff(duePairs)}
            testID="put-off-group"
          />
        )}
        {duePairs.some((pair) => pair.chosen) && (
          <Button
            variant="link"
            icon="undo"
            label={t('group.bringBack')}
            onPress={() => controls.bringBack(duePairs)}
            testID="bring-back-group"
          />
        )}
      </Row>
    </Column>
  );
}
