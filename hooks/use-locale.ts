import { useTheme } from '@/contexts/theme';
import type { Problem } from '@/lib/field-rules';
import { formatDate, type DateStyle } from '@/lib/format';
import type { Translate } from '@/lib/i18n';
import type { LocalDate } from '@/lib/model';

interface Locale {
  t: Translate;
  showDate: (date: LocalDate, style?: DateStyle) => string;
  showProblem: (problem: Problem | undefined) => string | undefined;
}

/** Strings and dates in the app's language. */
export function useLocale(): Locale {
  const { t, language } = useTheme();
  return {
    t,
    showDate: (date, style) => formatDate(date, language, style),
    showProblem: (problem) => problem && t(`problem.${problem}`),
  };
}
