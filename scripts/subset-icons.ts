// Cuts the icon font down to the icons in constants/glyphs.json. Run it with `npm run icons` after adding one.
import { writeFileSync } from 'node:fs';

import { ICON_FONT_FILE, subsetIconFont } from './icon-font';

void subsetIconFont().then((font) => writeFileSync(ICON_FONT_FILE, font));
