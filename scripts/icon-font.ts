import { readFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import glyphs from '@/constants/glyphs.json';

export const ICON_FONT_FILE = 'assets/icons.ttf';

const WHOLE_FONT =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

/** The whole font is 1.3 MB, for over 7,000 icons. */
export function subsetIconFont(): Promise<Buffer> {
  const text = String.fromCodePoint(...Object.values(glyphs));
  return subsetFont(readFileSync(require.resolve(WHOLE_FONT)), text, { targetFormat: 'sfnt' });
}
