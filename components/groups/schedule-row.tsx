import type { ReactElement } from 'react';

import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { togglePair } from '@/lib/actions/reminders';
import type { GroupSchedule } from '@/lib/db/schedules';
import { formatCycle, joinFacts } from '@/lib/format';

import { DueDate } from '../due-date';
import { PostponedNote } from '../reminders/postponed-note';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { Toggle } from '../ui/toggle';

interface Props {
  schedule: GroupSchedule;
}

export function ScheduleRow({ schedule }: Props): ReactElement {
  const { t, showDate } = useLocale();
  const toggle = useAction(togglePair);
  const { fertilizerName, cycleDays, enabled, lastFedDate, nextDueDate, remindOn } = schedule;
  return (
    <Card variant="row" testID="schedule-row">
      <Text variant="strong">{joinFacts(fertilizerName, formatCycle(t, cycleDays))}</Text>
      <Text variant="detail" tone="inkMuted">
        {t('group.lastFed', { date: showDate(lastFedDate) })}
      </Text>
      {nextDueDate !== null && <DueDate date={nextDueDate} wording="group.nextDue" />}
      {nextDueDate !== null && enabled && <PostponedNote nextDueDate={nextDueDate} remindOn={remindOn} />}
      <Toggle
        label={t('group.remind')}
        hint={cycleDays === null ? t('feeding.noCycle') : undefined}
        spokenLabel={t('group.remindOf', { fertilizer: fertilizerName })}
        on={enabled}
        onChange={(on) => toggle.run(schedule, on)}
        testID="pair-switch"
      />
    </Card>
  );
}
