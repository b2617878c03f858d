import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { useToday } from '@/hooks/stores/now';
import { dueStatus } from '@/lib/rules/rounds';
import type { LocalDate } from '@/lib/time/dates';

import { Row } from './ui/layout';
import { Tag } from './ui/tag';
import { Text } from './ui/text';

interface Props {
  dueDate: LocalDate;
  /** Says "Next due", where no heading does. */
  labelled?: boolean;
}

/** A due date, tagged once it has come. */
export function DueDate({ dueDate, labelled = false }: Props): ReactElement {
  const { t, dates } = useLocale();
  const status = dueStatus(dueDate, useToday());
  const upcoming = labelled ? dates.withWeekday : dates.near;
  const date = (status === 'upcoming' ? upcoming : dates.short)(dueDate);
  return (
    <Row wrap gap="none" style={styles.shrinks}>
      <Text variant={labelled ? 'strongDetail' : 'detail'} tone={labelled ? 'ink' : 'inkMuted'}>
        {labelled ? t('group.nextDue', { date }) : date}
      </Text>
      {status !== 'upcoming' && (
        <Tag label={t(`due.${status}`)} variant={status === 'due' ? 'due' : 'danger'} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1, columnGap: SPACE.snug },
});
