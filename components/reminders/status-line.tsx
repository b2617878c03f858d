import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, STROKE } from '@/constants/tokens';
import { useGarden } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import { themedStyles } from '@/hooks/themed-styles';
import { useAction } from '@/hooks/use-action';
import { useReminderStatus, useTurnRemindersOn } from '@/hooks/use-reminder-controls';
import { changeSettings } from '@/lib/actions/settings';
import type { ReminderStatus } from '@/lib/reminders/status';

import { Button } from '../ui/button';
import { Icon, type IconName } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

type Answer = [label: string, action: () => void];

interface Line {
  icon: IconName;
  text: string;
  detail?: string;
  /** Set where the grower expects a reminder that will not come. */
  alarming?: boolean;
  mend?: Answer | false;
  other?: Answer | false;
}

interface Props {
  /** Leaves out the states that need no word in this place. */
  shows?: (status: ReminderStatus) => boolean;
}

function useLine(status: ReminderStatus): Line {
  const { t, dates } = useLocale();
  const garden = useGarden();
  const turnOn = useTurnRemindersOn();
  const toSettings = useAction(async ({ reminders }) => reminders.openSystemSettings?.(), {
    failure: 'status.deviceFailed',
  });
  const change = useAction(changeSettings);
  const openSettings: Answer = [t('status.openSettings'), toSettings];
  const alarm = { icon: 'bell-alert', alarming: true } as const;
  const keepReminding: Answer = [t('status.keepReminding'), () => change({ followUps: true })];

  switch (status.state) {
    case 'next': {
      const { unreminded: count, mayHibernate } = status;
      const text = t('status.next', { when: dates.when(status.reminder) });
      return {
        icon: 'bell-check',
        text,
        detail: [count > 0 && t('status.unreminded', { count }), mayHibernate && t('status.hibernation')]
          .filter(Boolean)
          .join('\n'),
        mend: mayHibernate ? openSettings : count > 0 && keepReminding,
        other: mayHibernate && count > 0 && keepReminding,
      };
    }
    case 'idle':
      return { icon: 'bell-outline', text: t('status.idle') };
    case 'stopped':
      return { icon: 'bell-off-outline', text: t('status.stopped') };
    case 'off':
      return { icon: 'bell-off-outline', text: t('status.off'), mend: [t('status.turnOn'), turnOn] };
    case 'blocked': {
      const other: Answer = [t('status.dismiss'), () => change({ remindersEnabled: false })];
      return garden.reminders.openSystemSettings
        ? {
            ...alarm,
            other,
            text: t('status.blocked'),
            mend: status.canAsk ? [t('status.allow'), turnOn] : openSettings,
          }
        : { ...alarm, other, text: t('status.blockedInBrowser'), mend: [t('common.retry'), turnOn] };
    }
    case 'failed':
      return { ...alarm, text: t('status.failed'), mend: [t('common.retry'), garden.rebuildReminders] };
    case 'waiting':
      return { ...alarm, text: t('status.overdue'), mend: keepReminding };
  }
}

/** Says whether a reminder is coming, with the button that mends it if not. */
export function StatusLine({ shows }: Props): ReactElement | null {
  const status = useReminderStatus();
  return status && (shows?.(status) ?? true) ? <KnownStatus status={status} /> : null;
}

function KnownStatus({ status }: { status: ReminderStatus }): ReactElement {
  const styles = useStyles();
  const { icon, text, detail, alarming, mend, other } = useLine(status);
  const tone = alarming ? 'onDue' : 'inkMuted';
  const variant = alarming ? 'slim' : 'link';
  return (
    <Row wrap testID="reminder-status" style={[styles.line, alarming && styles.alarming]}>
      <Row style={styles.message}>
        <Icon name={icon} tone={tone} size={20} />
        <Text variant="detail" tone={tone} aria-live="polite">
          {detail ? `${text}\n${detail}` : text}
        </Text>
      </Row>
      {mend && (
        <Row wrap style={styles.answers}>
          {other && <Button variant={variant} label={other[0]} onPress={other[1]} testID="other-answer" />}
          <Button variant={variant} label={mend[0]} onPress={mend[1]} testID="mend-reminders" />
        </Row>
      )}
    </Row>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    line: { justifyContent: 'flex-end' },
    alarming: {
      padding: SPACE.snug,
      borderWidth: STROKE.fine,
      borderRadius: RADIUS.control,
      borderColor: palette.ink,
      backgroundColor: palette.due,
    },
    answers: { justifyContent: 'flex-end', maxWidth: '100%' },
    message: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  }),
);
