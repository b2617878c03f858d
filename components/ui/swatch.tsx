import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STROKE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/themed-styles';

export const SWATCH_SIZE = 16;

interface Props {
  color: string;
}

export function Swatch({ color }: Props): ReactElement {
  return <View style={[useStyles().swatch, { backgroundColor: color }]} />;
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    swatch: {
      width: SWATCH_SIZE,
      height: SWATCH_SIZE,
      borderWidth: STROKE.fine,
      borderRadius: SWATCH_SIZE / 2,
      borderColor: palette.ink,
    },
  }),
);
