import type { ViewStyle } from 'react-native';

import { RADIUS, SPACE, STROKE, type Palette } from '@/constants/tokens';

/** The outlined box, around an icon and a label, that buttons and chips start from. */
export function controlFrame(palette: Palette): ViewStyle {
  return {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.snug,
    maxWidth: '100%',
    borderWidth: STROKE.fine,
    borderRadius: RADIUS.control,
    borderColor: palette.brand,
    backgroundColor: palette.panel,
  };
}
