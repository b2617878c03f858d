import { getLocales } from 'expo-localization';

import type { Language } from '@/lib/rules/choices';

export function deviceLanguage(): Language {
  return getLocales()[0].languageCode === 'hi' ? 'hi' : 'en';
}
