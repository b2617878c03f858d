import { turnRemindersOn } from '@/lib/actions/reminders';
import { reminderStatus, type ReminderStatus } from '@/lib/reminders/status';

import { useSteady } from './garden-state';
import { revealNotice } from './stores/due-soon';
import { useNow } from './stores/now';
import { useReminderReport } from './stores/reminder-report';
import { useAction } from './use-action';

/** Null until the first rebuild has finished. */
export function useReminderStatus(): ReminderStatus | null {
  const moment = useNow();
  return useReminderReport(useSteady((report) => report && reminderStatus(report, moment)));
}

export function useTurnRemindersOn(): (followUps?: boolean) => void {
  return useAction(turnRemindersOn, { oneAtATime: true, onDone: (granted) => granted || revealNotice() });
}
