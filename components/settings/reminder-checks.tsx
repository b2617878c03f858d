import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { useNow } from '@/hooks/stores/now';
import { useReminderReport } from '@/hooks/stores/reminder-report';
import { showToast } from '@/hooks/stores/toast';
import { useAction } from '@/hooks/use-action';
import { sendTestReminder } from '@/lib/actions/reminders';
import { upcomingReminders } from '@/lib/reminders/status';

import { Button } from '../ui/button';
import { Disclosure } from '../ui/disclosure';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { UpcomingList } from './upcoming-list';

const HELP = ['helpBattery', 'helpForceStop', 'helpHibernation', 'helpPhoneOff'] as const;

/** The ways to see that reminders work: what is pending, a test, and help. */
export function ReminderChecks(): ReactElement {
  const { t } = useLocale();
  const report = useReminderReport();
  const { now } = useNow();
  const upcoming = report ? upcomingReminders(report, now) : [];
  const [showUpcoming, setShowUpcoming] = useState(false);
  const [showHelp, setShowHelp] = useState(false);
  const test = useAction(sendTestReminder, {
    oneAtATime: true,
    failure: 'status.deviceFailed',
    onDone: (sent) => (sent ? showToast(t('settings.testSent')) : showToast(t('status.refused'), 'danger')),
  });

  // Up to 50 rows would otherwise stand between the grower and the other settings on every visit.
  useFocusEffect(useCallback(() => () => setShowUpcoming(false), [setShowUpcoming]));

  return (
    <Column>
      <Disclosure
        label={t('settings.upcoming', { total: upcoming.length })}
        open={showUpcoming}
        onChange={setShowUpcoming}
        testID="upcoming"
      >
        <UpcomingList reminders={upcoming} />
      </Disclosure>
      <Disclosure label={t('settings.help')} open={showHelp} onChange={setShowHelp} testID="reminder-help">
        {HELP.map((topic) => (
          <Text key={topic} variant="detail">
            {t(`settings.${topic}`)}
          </Text>
        ))}
      </Disclosure>
      <Button
        variant="slim"
        icon="bell-ring-outline"
        label={t('settings.test')}
        onPress={test}
        testID="send-test"
      />
    </Column>
  );
}
