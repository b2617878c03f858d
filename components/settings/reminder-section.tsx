import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useSettings } from '@/contexts/settings';
import { useToday } from '@/hooks/stores/now';
import { useAction } from '@/hooks/use-action';
import { useTurnRemindersOn } from '@/hooks/use-reminder-controls';
import { useLocale } from '@/hooks/use-locale';
import { changeSettings } from '@/lib/actions/settings';
import { addDays } from '@/lib/dates';
import { isPaused } from '@/lib/reminders/status';

import { LaterDateField } from '../reminders/later-date-field';
import { StatusLine } from '../reminders/status-line';
import { PickerField } from '../ui/picker-field';
import { Section } from '../ui/section';
import { Toggle } from '../ui/toggle';
import { ReminderChecks } from './reminder-checks';

export function ReminderSection(): ReactElement {
  const { t } = useLocale();
  const { remindersEnabled, reminderTime, followUps, pausedUntil } = useSettings();
  const today = useToday();
  const turnOn = useTurnRemindersOn();
  const change = useAction(changeSettings).run;
  return (
    <Section title={t('settings.reminders')}>
      <Toggle
        label={t('settings.remindersSwitch')}
        hint={Platform.OS === 'web' ? t('settings.browserLimit') : undefined}
        on={remindersEnabled}
        onChange={(on) => (on ? turnOn() : change({ remindersEnabled: false }))}
        testID="reminders-switch"
      />
      <StatusLine />
      <Toggle
        label={t('settings.followUps')}
        hint={t('settings.followUpsHint')}
        on={followUps}
        onChange={(on) => change({ followUps: on })}
        testID="follow-ups-switch"
      />
      <PickerField
        mode="time"
        label={t('settings.time')}
        value={reminderTime}
        shown={t('settings.around', { time: reminderTime })}
        onChange={(time) => change({ reminderTime: time })}
        testID="field-reminder-time"
      />
      {remindersEnabled && (
        <LaterDateField
          label={t('settings.pause')}
          hint={t('settings.pauseHint')}
          blank={t('settings.notPaused')}
          value={isPaused(pausedUntil, today) ? pausedUntil : null}
          min={addDays(today, 1)}
          onChange={(date) => change({ pausedUntil: date })}
          testID="field-pause"
        />
      )}
      <ReminderChecks />
    </Section>
  );
}
