import type { Conventions } from '@/lib/text/format-dates';

// expo-localization gives null for both in a browser. Intl counts from Monday as 1, and Firefox has no week info.
const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(
  navigator.language,
);
const CONVENTIONS: Conventions = {
  firstWeekday: (locale.getWeekInfo?.().firstDay ?? 7) % 7,
  uses24Hours: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
};

export function useDeviceConventions(): Conventions {
  return CONVENTIONS;
}
