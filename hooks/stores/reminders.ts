import { create } from 'zustand';

import type { DuePair } from '@/lib/model';
import type { ReminderReport } from '@/lib/reminders/status';

interface ReminderState {
  /** From the latest rebuild. */
  report: ReminderReport | null;
  /** The grower has refused the system's prompt since the app started. */
  justRefused: boolean;
  /** The grower left for the system's settings in order to turn reminders on. */
  awaitingPermission: boolean;
  /** A notification was tapped, and the Calendar has yet to scroll to "Due soon". */
  revealDueSoon: boolean;
  /** The pair whose "Remind me later" sheet is open. */
  postponing: DuePair | null;
}

export const useReminderStore = create<ReminderState>(() => ({
  report: null,
  justRefused: false,
  awaitingPermission: false,
  revealDueSoon: false,
  postponing: null,
}));
