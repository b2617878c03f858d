import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useGarden } from '@/contexts/garden';
import { turnRemindersOn } from '@/lib/actions/reminders';
import { addDays } from '@/lib/dates';
import type { Garden } from '@/lib/garden';
import { upcomingReminders } from '@/lib/reminders/status';

import { useNow } from './stores/now';
import { useReminderStore } from './stores/reminders';

async function catchUp(garden: Garden): Promise<void> {
  useNow.setState(garden.clock());
  const { awaitingPermission } = useReminderStore.getState();
  useReminderStore.setState({ awaitingPermission: false });
  await garden.rebuildReminders();
  if (awaitingPermission && (await garden.reminders.getPermission()) === 'granted')
    await turnRemindersOn(garden);
}

/** Rebuilds reminders at start and on each return to the app, and keeps "today" and the status line current. */
export function useClockSync(): void {
  const garden = useGarden();
  const moment = useNow();
  const report = useReminderStore((state) => state.report);

  useEffect(() => {
    const onForeground = (): void => void catchUp(garden).catch(garden.logError);
    onForeground();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && onForeground());
    return () => subscription.remove();
  }, [garden]);

  // No rebuild here: it would cancel a reminder that is due this minute and not yet delivered.
  useEffect(() => {
    const midnight = moment.zone.instantOf(addDays(moment.today, 1), '00:00');
    const nextReminder = (report && upcomingReminders(report, moment.now)[0]?.fireAt) ?? midnight;
    const timer = setTimeout(
      () => useNow.setState(garden.clock()),
      Math.min(midnight, nextReminder) - moment.now,
    );
    return () => clearTimeout(timer);
  }, [garden, moment, report]);
}
