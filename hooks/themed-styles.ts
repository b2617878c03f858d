import { PALETTES, type Palette } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

/** Builds a style sheet once for each theme, and gives the hook that picks the one in use. */
export function themedStyles<Styles>(build: (palette: Palette) => Styles): () => Styles {
  const sheets = { light: build(PALETTES.light), dark: build(PALETTES.dark) };
  return function useStyles(): Styles {
    return sheets[useTheme().scheme];
  };
}
