import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import type { Reminder } from '@/lib/reminders/reminders';

import { Card } from '../ui/card';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  reminders: Reminder[];
}

export function UpcomingList({ reminders }: Props): ReactElement {
  const { t, dates } = useLocale();
  if (reminders.length === 0) return <Text tone="inkMuted">{t('settings.noUpcoming')}</Text>;
  return (
    <Column>
      {reminders.map(({ id, date, time, title }) => (
        <Card key={id} variant="row" testID={`upcoming-${date}`}>
          <Text variant="strongDetail">{dates.when({ date, time })}</Text>
          <Text variant="detail">{title}</Text>
        </Card>
      ))}
    </Column>
  );
}
