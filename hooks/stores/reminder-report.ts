import { create } from 'zustand';

import type { ReminderReport } from '@/lib/reminders/status';

/** What the latest rebuild found. Null until the first has finished. */
export const useReminderReport = create<ReminderReport | null>(() => null);
