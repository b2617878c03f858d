import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useLocale } from '@/contexts/locale';
import { useSettings } from '@/hooks/garden-state';
import { useAction } from '@/hooks/use-action';
import { useTurnRemindersOn } from '@/hooks/use-reminder-controls';
import { changeSettings } from '@/lib/actions/settings';

import { PauseField } from '../pauses/pause-field';
import { StatusLine } from '../reminders/status-line';
import { Column } from '../ui/layout';
import { PickerField } from '../ui/picker-field';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { Toggle } from '../ui/toggle';
import { ReminderChecks } from './reminder-checks';

export function ReminderSection(): ReactElement {
  const { t, dates } = useLocale();
  const { remindersEnabled, reminderTime, followUps, pausedUntil } = useSettings();
  const turnOn = useTurnRemindersOn();
  const change = useAction(changeSettings);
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
        on={followUps && remindersEnabled}
        onChange={(on) => (on ? turnOn(true) : change({ followUps: false }))}
        testID="follow-ups-switch"
      />
      <PickerField
        mode="time"
        label={t('settings.time')}
        value={reminderTime}
        shown={dates.around(reminderTime)}
        onChange={(time) => change({ reminderTime: time })}
        testID="field-reminder-time"
      />
      <Column gap="hair">
        <PauseField target="garden" label={t('pause.garden')} pausedUntil={pausedUntil} />
        <Text variant="detail" tone="inkMuted">
          {t('pause.hint')}
        </Text>
      </Column>
      <ReminderChecks />
    </Section>
  );
}
