import { create } from 'zustand';

import { deviceClock, type Moment } from '@/lib/time/clock';
import type { LocalDate } from '@/lib/time/dates';

/** The clock as screens see it. `useClockSync` moves it on whenever that could change what they show. */
export const useNow = create<Moment>(deviceClock);

export function useToday(): LocalDate {
  return useNow((moment) => moment.today);
}
