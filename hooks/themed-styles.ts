import type { Palette, Scheme } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

/** Gives the hook for a style sheet in the theme in use. Each theme's is built once, when it is first needed. */
export function themedStyles<Styles>(build: (palette: Palette) => Styles): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = ({ scheme, palette }: ReturnType<typeof useTheme>): Styles =>
    (sheets[scheme] ??= build(palette));
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
