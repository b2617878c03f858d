import { turnRemindersOn } from '@/lib/actions/reminders';
import type { Garden } from '@/lib/garden';
import { reminderStatus, type ReminderStatus } from '@/lib/reminders/status';

import { useNow } from './stores/now';
import { useReminderStore } from './stores/reminders';
import { showToast } from './stores/toast';
import { useAction } from './use-action';
import { useLocale } from './use-locale';

/** Null until the first rebuild has finished. */
export function useReminderStatus(): ReminderStatus | null {
  const report = useReminderStore((state) => state.report);
  const justRefused = useReminderStore((state) => state.justRefused);
  const moment = useNow();
  return report && reminderStatus(report, moment, justRefused);
}

export function useTurnRemindersOn(): () => void {
  const { t } = useLocale();
  const { run } = useAction(turnRemindersOn, {
    oneAtATime: true,
    onDone(on) {
      useReminderStore.setState({ justRefused: !on });
      if (!on) showToast(t('status.refused'), 'danger');
    },
  });
  return () => run();
}

async function leaveForSystemSettings({ reminders }: Garden): Promise<void> {
  useReminderStore.setState({ awaitingPermission: true });
  await reminders.openSystemSettings?.();
}

/** Opens the system's settings. Reminders go on by themselves if the grower comes back with permission. */
export function useAllowInSystemSettings(): () => void {
  const { run } = useAction(leaveForSystemSettings, { failure: 'status.deviceFailed' });
  return () => run();
}
