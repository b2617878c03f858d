import { getLocales } from 'expo-localization';

import type { Language } from '@/lib/model';

export function deviceLanguage(): Language {
  return getLocales()[0].languageCode === 'hi' ? 'hi' : 'en';
}
