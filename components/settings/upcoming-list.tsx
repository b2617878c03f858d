import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/use-locale';
import type { PendingReminder } from '@/lib/reminders/reminders';

import { Card } from '../ui/card';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  reminders: PendingReminder[];
}

export function UpcomingList({ reminders }: Props): ReactElement {
  const { t, showDate } = useLocale();
  if (reminders.length === 0) return <Text tone="inkMuted">{t('settings.noUpcoming')}</Text>;
  return (
    <Column>
      {reminders.map(({ id, date, time, title }) => (
        <Card key={id} variant="row" testID={`upcoming-${date}`}>
          <Text variant="strongDetail">{t('status.when', { date: showDate(date), time })}</Text>
          <Text variant="detail">{title}</Text>
        </Card>
      ))}
    </Column>
  );
}
