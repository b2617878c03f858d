import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, STROKE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';

interface Props {
  color: string;
}

export function Swatch({ color }: Props): ReactElement {
  return <View style={[useStyles().swatch, { backgroundColor: color }]} />;
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    swatch: {
      width: 18,
      height: 18,
      borderWidth: STROKE.fine,
      borderRadius: RADIUS.tag,
      borderColor: palette.ink,
    },
  }),
);
