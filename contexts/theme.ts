import type { Palette, Scheme } from '@/constants/tokens';
import type { Translate } from '@/lib/i18n';
import type { Language } from '@/lib/model';

import { createRequiredContext } from './required-context';

export interface Theme {
  scheme: Scheme;
  palette: Palette;
  language: Language;
  t: Translate;
}

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
