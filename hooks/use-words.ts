import { useLook } from '@/contexts/look';
import type { Problem } from '@/lib/fields';
import { formatDate, type DateStyle } from '@/lib/format';
import type { Translate } from '@/lib/i18n';
import type { LocalDate } from '@/lib/model';

interface Words {
  t: Translate;
  showDate: (date: LocalDate, style?: DateStyle) => string;
  showProblem: (problem: Problem | undefined) => string | undefined;
}

/** Strings and dates in the app's language. */
export function useWords(): Words {
  const { t, language } = useLook();
  return {
    t,
    showDate: (date, style) => formatDate(date, language, style),
    showProblem: (problem) => problem && t(`problem.${problem}`),
  };
}
