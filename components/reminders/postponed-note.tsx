import type { ReactElement } from 'react';

import { useSettings } from '@/contexts/settings';
import { useToday } from '@/hooks/stores/now';
import { useLocale } from '@/hooks/use-locale';
import type { DuePair } from '@/lib/model';
import { postponedTo } from '@/lib/reminders/days';

import { Text } from '../ui/text';

type Props = Pick<DuePair, 'nextDueDate' | 'remindOn'>;

export function PostponedNote(pair: Props): ReactElement | null {
  const { t, showDate } = useLocale();
  const date = postponedTo(pair, useSettings().pausedUntil, useToday());
  if (date === null) return null;
  return (
    <Text variant="strongDetail" tone="brand">
      {t('due.postponed', { date: showDate(date) })}
    </Text>
  );
}
