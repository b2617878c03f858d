import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useGardenState, useSteady } from '@/hooks/garden-state';
import { useStack } from '@/hooks/routes';
import { useNow } from '@/hooks/stores/now';
import { useReminderStatus } from '@/hooks/use-reminder-controls';
import { noticeFor } from '@/lib/reminders/status';
import type { LocalDate } from '@/lib/time/dates';

import { OfferCard } from '../reminders/offer-card';
import { StatusLine } from '../reminders/status-line';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { ExportNotice } from './export-notice';

/** The one warning or offer that matters most now. */
export function Notice(): ReactElement | null {
  const status = useReminderStatus()?.state;
  const moment = useNow();
  const notice = useGardenState(useSteady((state) => noticeFor(state, status, moment)));
  if (notice === null) return null;
  if (notice.kind === 'status') return <StatusLine />;
  if (notice.kind === 'export') return <ExportNotice />;
  return notice.kind === 'offer' ? <OfferCard offer={notice.offer} /> : <FutureFeeding date={notice.date} />;
}

function FutureFeeding({ date }: { date: LocalDate }): ReactElement {
  const { t, dates } = useLocale();
  const stack = useStack();
  return (
    <Card variant="row" onPress={() => stack.navigate('dayDetail', { date })} testID="future-feeding">
      <Row>
        <Icon name="clock-alert-outline" tone="danger" />
        <Column fill gap="none">
          <Text variant="detail">{t('calendar.futureFeeding', { date: dates.full(date) })}</Text>
          <Text variant="label" tone="brand">
            {t('calendar.correctIt')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
