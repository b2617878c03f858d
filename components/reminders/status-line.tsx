import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, STROKE } from '@/constants/tokens';
import { useGarden } from '@/contexts/garden';
import { themedStyles } from '@/hooks/themed-styles';
import { useAction } from '@/hooks/use-action';
import {
  useAllowInSystemSettings,
  useReminderStatus,
  useTurnRemindersOn,
} from '@/hooks/use-reminder-controls';
import { useLocale } from '@/hooks/use-locale';
import { changeSettings } from '@/lib/actions/settings';
import type { ReminderStatus } from '@/lib/reminders/status';

import { Button } from '../ui/button';
import { Icon, type IconName } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

interface Line {
  icon: IconName;
  text: string;
  /** Set where the grower expects a reminder that will not come. */
  alarming?: boolean;
  mend?: [label: string, action: () => void];
}

function useLine(status: ReminderStatus): Line {
  const { t, showDate } = useLocale();
  const garden = useGarden();
  const turnOn = useTurnRemindersOn();
  const allow = useAllowInSystemSettings();
  const change = useAction(changeSettings).run;
  const alarm = { icon: 'bell-alert', alarming: true } as const;

  switch (status.state) {
    case 'next': {
      const when = t('status.when', { date: showDate(status.reminder.date), time: status.reminder.time });
      return { icon: 'bell-check', text: t('status.next', { when }) };
    }
    case 'idle':
      return { icon: 'bell-outline', text: t('status.idle') };
    case 'off':
      return { icon: 'bell-off-outline', text: t('status.off'), mend: [t('status.turnOn'), turnOn] };
    case 'paused':
      return {
        icon: 'bell-sleep-outline',
        text: t('status.paused', { date: showDate(status.until) }),
        mend: [t('status.resume'), () => change({ pausedUntil: null })],
      };
    case 'blocked':
      return garden.reminders.openSystemSettings
        ? { ...alarm, text: t('status.blocked'), mend: [t('status.openSettings'), allow] }
        : { ...alarm, text: t('status.blockedInBrowser'), mend: [t('common.retry'), turnOn] };
    case 'failed':
      return { ...alarm, text: t('status.failed'), mend: [t('common.retry'), garden.rebuildReminders] };
    case 'overdue':
      return {
        ...alarm,
        text: t('status.overdue'),
        mend: [t('status.keepReminding'), () => change({ followUps: true })],
      };
  }
}

/** Says whether a reminder is coming, with the one button that mends it if not. */
export function StatusLine(): ReactElement | null {
  const status = useReminderStatus();
  return status && <KnownStatus status={status} />;
}

function KnownStatus({ status }: { status: ReminderStatus }): ReactElement {
  const styles = useStyles();
  const { icon, text, alarming, mend } = useLine(status);
  const tone = alarming ? 'onDue' : 'ink';
  return (
    <Row wrap testID="reminder-status" style={[styles.line, alarming && styles.alarming]}>
      <Row style={styles.message}>
        <Icon name={icon} tone={tone} />
        <Text variant="detail" tone={tone} aria-live="polite">
          {text}
        </Text>
      </Row>
      {mend && <Button variant="slim" label={mend[0]} onPress={mend[1]} testID="mend-reminders" />}
    </Row>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    line: {
      justifyContent: 'flex-end',
      padding: SPACE.snug,
      borderWidth: STROKE.fine,
      borderRadius: RADIUS.control,
      borderColor: palette.inkMuted,
      backgroundColor: palette.well,
    },
    alarming: { borderColor: palette.ink, backgroundColor: palette.due },
    message: { flexGrow: 1, flexShrink: 1 },
  }),
);
