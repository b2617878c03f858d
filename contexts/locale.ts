import type { Language } from '@/lib/rules/choices';
import type { Conventions, DateFormats } from '@/lib/text/format-dates';
import type { Translate } from '@/lib/text/i18n';

import { createRequiredContext } from './required-context';

/** Strings and dates in the app's language, with the phone's week and clock. */
interface Locale extends Conventions {
  language: Language;
  t: Translate;
  dates: DateFormats;
}

export const [LocaleContext, useLocale] = createRequiredContext<Locale>('LocaleContext');
