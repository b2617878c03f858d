import type { ReactElement } from 'react';

import { useToday } from '@/hooks/stores/now';
import { useLocale } from '@/hooks/use-locale';
import { dueStatus } from '@/lib/due';
import type { LocalDate } from '@/lib/model';

import { Row } from './ui/layout';
import { Tag } from './ui/tag';
import { Text } from './ui/text';

interface Props {
  date: LocalDate;
  wording: 'due.on' | 'group.nextDue';
}

/** A due date, tagged once it has come. */
export function DueDate({ date, wording }: Props): ReactElement {
  const { t, showDate } = useLocale();
  const status = dueStatus(date, useToday());
  return (
    <Row wrap gap="hair">
      <Text variant="detail">{t(wording, { date: showDate(date) })}</Text>
      {status !== 'upcoming' && (
        <Tag label={t(`due.${status}`)} variant={status === 'due' ? 'due' : 'danger'} />
      )}
    </Row>
  );
}
