import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useSettings } from '@/contexts/settings';
import type { PairControls } from '@/hooks/use-pair-controls';
import { formatCycle, formatDose, joinFacts } from '@/lib/format';
import type { GroupSchedule } from '@/lib/garden-state';
import type { Schedule } from '@/lib/model';
import { chosenDateOf } from '@/lib/schedule';

import { DueDate } from '../due-date';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Toggle } from '../ui/toggle';
import { Touchable } from '../ui/touchable';

interface Props {
  row: GroupSchedule;
  controls: PairControls;
  onEdit: (schedule: Schedule) => void;
}

export function ScheduleRow({
  row: { schedule, fertilizer, cycleDays, dose },
  controls,
  onEdit,
}: Props): ReactElement {
  const { t, dates } = useLocale();
  const { remindersEnabled } = useSettings();
  const { enabled, lastFedDate, nextDueDate } = schedule;
  const fed =
    lastFedDate === null ? t('group.neverFed') : t('group.lastFed', { date: dates.short(lastFedDate) });
  const facts = [
    joinFacts(formatDose(t, dose), formatCycle(t, cycleDays)),
    joinFacts(fed, chosenDateOf(schedule) && t('schedule.planned')),
  ];
  return (
    <Card variant="row" style={styles.card} testID="schedule-row">
      <Touchable onPress={() => onEdit(schedule)} style={styles.summary} testID="edit-schedule">
        <Row>
          <Text variant="strong">{fertilizer.name}</Text>
          <Icon name="pencil" tone="brand" size={16} />
        </Row>
        <Text variant="detail" tone="inkMuted">
          {facts.join('\n')}
        </Text>
        {nextDueDate !== null && <DueDate labelled quiet={!enabled} nextDueDate={nextDueDate} />}
      </Touchable>
      <Toggle
        spokenLabel={t('group.remindOf', { fertilizer: fertilizer.name })}
        on={enabled}
        idle={!remindersEnabled || nextDueDate === null}
        onChange={(on) => (on ? controls.switchOn : controls.switchOff)([schedule])}
        testID="pair-switch"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACE.snug },
  summary: { flex: 1 },
});
