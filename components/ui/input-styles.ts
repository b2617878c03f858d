import { StyleSheet } from 'react-native';

import { FONT, RADIUS, SPACE, STROKE, TOUCH_TARGET, TYPE_SIZE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';

/** The frame that text inputs and pickers share. */
export const useInputStyles = themedStyles((palette) =>
  StyleSheet.create({
    well: {
      minHeight: TOUCH_TARGET,
      paddingHorizontal: SPACE.snug,
      paddingVertical: SPACE.snug,
      borderWidth: STROKE.fine,
      borderRadius: RADIUS.control,
      borderColor: palette.brand,
      backgroundColor: palette.well,
    },
    typed: { fontFamily: FONT.plain, fontSize: TYPE_SIZE.body, color: palette.ink },
    sharesRow: { flexGrow: 1, width: 2 * TOUCH_TARGET },
    multiline: { maxHeight: 2 * TOUCH_TARGET, textAlignVertical: 'top' },
    refused: { borderColor: palette.danger },
  }),
);
