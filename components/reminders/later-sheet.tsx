import { useState, type ReactElement } from 'react';

import { useSettings } from '@/contexts/settings';
import { useToday } from '@/hooks/stores/now';
import { useReminderStore } from '@/hooks/stores/reminders';
import { showToast } from '@/hooks/stores/toast';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { remindLater, togglePair } from '@/lib/actions/reminders';
import type { Garden } from '@/lib/garden';
import type { DuePair, LocalDate } from '@/lib/model';
import { earliestLaterDate, laterChoices, postponedTo, reminderDay } from '@/lib/reminders/days';
import { isPaused } from '@/lib/reminders/status';

import { ActionBar } from '../ui/action-bar';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { FormScroll } from '../ui/form-scroll';
import { Column } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { LaterDateField } from './later-date-field';

function close(): void {
  useReminderStore.setState({ postponing: null });
}

function closeWith(message: string): void {
  close();
  showToast(message);
}

/** "Remind me later" and "Stop reminding", for the due row whose bell was tapped. */
export function LaterSheet(): ReactElement | null {
  const { t } = useLocale();
  const pair = useReminderStore((state) => state.postponing);
  if (!pair) return null;
  return (
    <Sheet title={t('later.title')} onClose={close}>
      <Choices pair={pair} />
    </Sheet>
  );
}

function Choices({ pair }: { pair: DuePair }): ReactElement {
  const { t, showDate } = useLocale();
  const { remindersEnabled, pausedUntil } = useSettings();
  const today = useToday();
  const [otherDate, setOtherDate] = useState<LocalDate | null>(null);

  async function moveReminder(garden: Garden, remindOn: LocalDate | null): Promise<string> {
    await remindLater(garden, pair, remindOn);
    if (remindOn === null) return t('later.undone');
    return t('due.postponed', { date: showDate(reminderDay({ ...pair, remindOn }, pausedUntil)) });
  }
  const move = useAction(moveReminder, { onDone: closeWith }).run;
  const toggle = useAction(togglePair, { onDone: () => closeWith(t('later.stopped')) }).run;

  return (
    <>
      <FormScroll>
        <Column gap="hair">
          <Text variant="strong">
            {t('common.pair', { group: pair.groupName, fertilizer: pair.fertilizerName })}
          </Text>
          <Text variant="detail">{t('later.explanation', { date: showDate(pair.nextDueDate) })}</Text>
          {!remindersEnabled && <Text variant="strongDetail">{t('later.remindersOff')}</Text>}
          {remindersEnabled && isPaused(pausedUntil, today) && (
            <Text variant="strongDetail">{t('later.paused', { date: showDate(pausedUntil) })}</Text>
          )}
        </Column>
        <Column>
          {laterChoices(pair, today).map(({ kind, date }) => (
            <Card key={kind} variant="row" onPress={() => move(date)} testID={`later-${kind}`}>
              <Text variant="label" tone="brand">
                {t(`later.${kind}`)}
              </Text>
              <Text variant="detail">{showDate(date)}</Text>
            </Card>
          ))}
        </Column>
        <LaterDateField
          label={t('later.otherDate')}
          blank={t('later.chooseDate')}
          value={otherDate}
          min={earliestLaterDate(pair.nextDueDate, today)}
          onChange={setOtherDate}
          testID="field-later-date"
        />
        {postponedTo(pair, pausedUntil, today) !== null && (
          <Button
            variant="slim"
            icon="undo"
            label={t('later.undo')}
            onPress={() => move(null)}
            testID="later-undo"
          />
        )}
      </FormScroll>
      <ActionBar>
        {otherDate !== null && (
          <Button label={t('later.useDate')} onPress={() => move(otherDate)} testID="save" />
        )}
        <Button
          variant="slimDestructive"
          icon="bell-off-outline"
          label={t('later.stop')}
          onPress={() => toggle(pair, false)}
          testID="stop-reminding"
        />
      </ActionBar>
    </>
  );
}
