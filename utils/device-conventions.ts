import { useCalendars } from 'expo-localization';

import type { Conventions } from '@/lib/text/format-dates';

export function useDeviceConventions(): Conventions {
  const [{ firstWeekday, uses24hourClock }] = useCalendars();
  // The library counts from Sunday as 1.
  return { firstWeekday: (firstWeekday ?? 1) - 1, uses24Hours: uses24hourClock ?? false };
}
