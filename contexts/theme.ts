import { PALETTES, type Palette, type Scheme } from '@/constants/tokens';

import { createRequiredContext } from './required-context';

interface Theme {
  scheme: Scheme;
  palette: Palette;
}

export const THEME_OF: Record<Scheme, Theme> = {
  light: { scheme: 'light', palette: PALETTES.light },
  dark: { scheme: 'dark', palette: PALETTES.dark },
};

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
