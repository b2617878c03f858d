import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/contexts/locale';
import { useSettings } from '@/contexts/settings';
import { useToday } from '@/hooks/stores/now';
import { isPaused } from '@/lib/reminders/days';
import { dueStatus, type PairDates } from '@/lib/rounds';

import { Row } from './ui/layout';
import { Tag } from './ui/tag';
import { Text } from './ui/text';

interface Props extends PairDates {
  /** Says "Next due", where no heading does. */
  labelled?: boolean;
  /** Set for a pair that is switched off. */
  quiet?: boolean;
}

/** A due date, tagged once it has come. What is paused or stopped is not urged. */
export function DueDate({ nextDueDate, labelled = false, quiet = false }: Props): ReactElement {
  const { t, dates } = useLocale();
  const today = useToday();
  const paused = isPaused(useSettings().pausedUntil, today);
  const status = dueStatus(nextDueDate, today);
  const upcoming = labelled ? dates.withWeekday : dates.near;
  const date = (status === 'upcoming' ? upcoming : dates.short)(nextDueDate);
  return (
    <Row wrap gap="hair" style={styles.shrinks}>
      <Text variant="detail" tone={labelled ? 'ink' : 'inkMuted'}>
        {labelled ? t('group.nextDue', { date }) : date}
      </Text>
      {status !== 'upcoming' && !paused && !quiet && (
        <Tag label={t(`due.${status}`)} variant={status === 'due' ? 'due' : 'danger'} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1, columnGap: 8, rowGap: 0 },
});
