import { turnRemindersOn } from '@/lib/actions/reminders';
import type { Garden } from '@/lib/garden';
import { reminderStatus, type ReminderStatus } from '@/lib/reminders/status';

import { useNow } from './stores/now';
import { usePermissionFlow } from './stores/permission';
import { useReminderReport } from './stores/reminder-report';
import { useAction } from './use-action';

/** Null until the first rebuild has finished. */
export function useReminderStatus(): ReminderStatus | null {
  const report = useReminderReport();
  const justRefused = usePermissionFlow((flow) => flow.justRefused);
  const moment = useNow();
  return report && reminderStatus(report, moment, justRefused);
}

function noteAnswer(granted: boolean): void {
  usePermissionFlow.setState({ justRefused: !granted });
}

export function useTurnRemindersOn(): (followUps?: boolean) => void {
  return useAction(turnRemindersOn, { oneAtATime: true, onDone: noteAnswer });
}

async function leaveForSystemSettings({ reminders }: Garden): Promise<void> {
  usePermissionFlow.setState({ awaitingPermission: true });
  await reminders.openSystemSettings?.();
}

/** Opens the system's settings. Reminders go on by themselves if the grower comes back with permission. */
export function useAllowInSystemSettings(): () => void {
  return useAction(leaveForSystemSettings, { failure: 'status.deviceFailed' });
}
