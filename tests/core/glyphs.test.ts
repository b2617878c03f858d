import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import glyphs from '@/constants/glyphs.json';

test("the bundled icons have the icon font's code points", () => {
  expect(allGlyphs).toMatchObject(glyphs);
});
