import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { configureFonts, ThemeProvider, useTheme as usePaperTheme, type MD3Theme } from 'react-native-paper';

import { FONT, PALETTES, RADIUS, type Scheme } from '@/constants/tokens';
import { LocaleContext } from '@/contexts/locale';
import { THEME_OF, ThemeContext } from '@/contexts/theme';
import { useToday } from '@/hooks/stores/now';
import type { Language, ThemeSetting } from '@/lib/rules/choices';
import { createDateFormats } from '@/lib/text/format-dates';
import { TRANSLATIONS } from '@/lib/text/i18n';
import { useDeviceConventions } from '@/utils/device-conventions';
import { logError } from '@/utils/log';
import { applySystemAppearance } from '@/utils/system-appearance';

interface Props {
  children: ReactNode;
  theme: ThemeSetting;
  language: Language;
}

function paperTheme(base: MD3Theme, scheme: Scheme): MD3Theme {
  const { brand, onBrand, page, panel, ink, danger } = PALETTES[scheme];
  return {
    ...base,
    dark: scheme === 'dark',
    roundness: RADIUS.tag,
    fonts: configureFonts({ config: { fontFamily: FONT.plain, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: brand,
      onPrimary: onBrand,
      background: page,
      surface: panel,
      onSurface: ink,
      error: danger,
    },
  };
}

/** Gives the theme and the language to everything below it, and to the system's bars and dialogs. */
export function AppearanceProvider({ children, theme, language }: Props): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const palette = PALETTES[scheme];
  // Read through the hook, because importing Paper's default theme by name bundles the whole library.
  const paperDefaults = usePaperTheme();
  // Once, here: called in every row and day, the hook shows in a profile.
  const { t } = useTranslation(undefined, { i18n: TRANSLATIONS[language] });
  const { firstWeekday, uses24Hours } = useDeviceConventions();
  const dates = createDateFormats(t, language, uses24Hours, useToday());
  const barContent = scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => applySystemAppearance(theme, language), [theme, language]);
  useEffect(() => void setBackgroundColorAsync(palette.page).catch(logError), [palette]);

  return (
    <ThemeContext value={THEME_OF[scheme]}>
      <LocaleContext value={{ language, t, dates, firstWeekday, uses24Hours }}>
        <ThemeProvider theme={paperTheme(paperDefaults, scheme)}>
          <StatusBar style={barContent} />
          <NavigationBar style={barContent} />
          {children}
        </ThemeProvider>
      </LocaleContext>
    </ThemeContext>
  );
}
