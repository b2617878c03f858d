import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useSettings } from '@/hooks/garden-state';
import { themedStyles } from '@/hooks/themed-styles';
import type { PairControls } from '@/hooks/use-pair-controls';
import type { GroupPair } from '@/lib/rules/group-summary';
import type { Schedule } from '@/lib/rules/model';
import { needsOf } from '@/lib/rules/schedule';
import { formatCycle, formatDose, joinFacts } from '@/lib/text/format';

import { DueDate } from '../due-date';
import { SummaryRow } from '../forms/summary-row';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Toggle } from '../ui/toggle';
import { Touchable } from '../ui/touchable';

interface Props {
  row: GroupPair;
  controls: PairControls;
  onEdit: (schedule: Schedule) => void;
  onMove: (schedule: Schedule) => void;
}

export function ScheduleRow({
  row: { schedule, fertilizer, timing, due },
  controls,
  onEdit,
  onMove,
}: Props): ReactElement {
  const styles = useStyles();
  const { t, dates } = useLocale();
  const { remindersEnabled } = useSettings();
  const { enabled, lastFedDate } = schedule;
  const { cycleDays, dose } = needsOf(fertilizer, schedule);
  const fed =
    lastFedDate === null ? t('group.neverFed') : t('group.lastFed', { date: dates.short(lastFedDate) });

  function why(): string {
    if (!enabled) return t('group.stopped');
    if (timing.months?.length === 0) return t('feeding.noSharedMonth');
    return t(due ? `reason.${due.reason}` : 'schedule.noDate');
  }

  return (
    <Card variant={enabled ? 'row' : 'quiet'} style={styles.card} testID="schedule-row">
      <Row wrap style={styles.head}>
        <Touchable onPress={() => onEdit(schedule)} style={styles.name} testID="edit-schedule">
          <Text variant="strong">{fertilizer.name}</Text>
          <Icon name="pencil" tone="brand" size={16} />
        </Touchable>
        <Toggle
          compact
          label={t('schedule.remind')}
          spokenLabel={t('group.remindOf', { fertilizer: fertilizer.name })}
          on={enabled}
          idle={!remindersEnabled || !due}
          onChange={(on) => (on ? controls.switchOn : controls.switchOff)([schedule])}
          testID="pair-switch"
        />
      </Row>
      <Text variant="detail" tone="inkMuted">
        {joinFacts(formatDose(t, dose), formatCycle(t, cycleDays), fed)}
      </Text>
      <Column style={styles.date}>
        <SummaryRow
          subject={joinFacts(t('next.title'), fertilizer.name)}
          onPress={() => onMove(schedule)}
          testID="change-date"
        >
          {due && <DueDate labelled dueDate={due.dueDate} />}
          <Text variant="detail" tone="inkMuted">
            {why()}
          </Text>
        </SummaryRow>
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    card: { paddingTop: 0, paddingBottom: SPACE.hair },
    head: { justifyContent: 'space-between', rowGap: 0 },
    name: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 110,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.snug,
    },
    date: { marginTop: SPACE.hair, paddingTop: SPACE.hair, borderTopWidth: 1, borderColor: palette.rule },
  }),
);
