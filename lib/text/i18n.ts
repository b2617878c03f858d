import { createInstance, type TFunction } from 'i18next';

import en from '@/constants/locales/en.json';
import hi from '@/constants/locales/hi.json';

import { LIMITS, type Language } from '../rules/choices';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;

const MOST_REMEMBERED = 2000;

/** Each write words every reminder again, and most of them as before. See docs/performance.md. */
function remembering(translate: Translate): Translate {
  const known = new Map<string, unknown>();
  return ((...args: Parameters<Translate>) => {
    const question = JSON.stringify(args);
    if (known.size === MOST_REMEMBERED) known.clear();
    if (!known.has(question)) known.set(question, translate(...args));
    return known.get(question);
  }) as Translate;
}

export function createTranslations(language: Language): ReturnType<typeof createInstance> {
  const translations = createInstance({
    lng: language,
    fallbackLng: false,
    resources: { en: { translation: en }, hi: { translation: hi } },
    initAsync: false,
    // Nothing is rendered as markup, so escaping would only spoil names such as "Tom's".
    interpolation: { escapeValue: false, defaultVariables: LIMITS },
  });
  // With the strings at hand, this finishes before it returns.
  void translations.init();
  translations.t = remembering(translations.t);
  return translations;
}

/** One fixed instance for each language: the settings row alone says which is in use. */
export const TRANSLATIONS = { en: createTranslations('en'), hi: createTranslations('hi') };
