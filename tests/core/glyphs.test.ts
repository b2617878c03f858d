import { readFileSync } from 'node:fs';

import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import glyphs from '@/constants/glyphs.json';
import { ICON_FONT_FILE, subsetIconFont } from '@/scripts/icon-font';

test("the bundled icons have the icon font's code points", () => {
  expect(allGlyphs).toMatchObject(glyphs);
});

test('the bundled font is the subset of just those icons', async () => {
  const bundled = readFileSync(ICON_FONT_FILE);
  expect(bundled.equals(await subsetIconFont())).toBe(true);
  expect(bundled.length).toBeLessThan(20_000);
});
